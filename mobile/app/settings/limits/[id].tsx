export { EditLimitScreen as default } from '../../../src/limits/EditLimitScreen';
