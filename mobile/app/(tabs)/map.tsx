export { MapScreen as default } from '../../src/map/MapScreen';
