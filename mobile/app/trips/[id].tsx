export { TripDetailScreen as default } from '../../src/tripDetail/TripDetailScreen';
