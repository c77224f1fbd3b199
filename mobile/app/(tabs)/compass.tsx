export { CompassScreen as default } from '../../src/compass/CompassScreen';
