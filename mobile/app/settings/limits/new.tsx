export { AddLimitScreen as default } from '../../../src/limits/AddLimitScreen';
