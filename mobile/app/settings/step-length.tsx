export { StepLengthScreen as default } from '../../src/pedometer/MeasurementScreens';
