export { LiveStatsScreen as default } from '../src/metrics/LiveStatsScreen';
