export { WalkDetailScreen as default } from '../../src/pedometer/WalkDetailScreen';
