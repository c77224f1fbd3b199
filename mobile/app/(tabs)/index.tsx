export { SpeedometerScreen as default } from '../../src/speedometer/SpeedometerScreen';
