export { PedometerScreen as default } from '../../src/pedometer/PedometerScreen';
