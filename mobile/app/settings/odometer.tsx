export { OdometerScreen as default } from '../../src/settings/OdometerScreen';
