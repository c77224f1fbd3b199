export { WeightScreen as default } from '../../src/pedometer/MeasurementScreens';
