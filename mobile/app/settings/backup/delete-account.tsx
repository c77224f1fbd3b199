export { DeleteAccountScreen as default } from '../../../src/backup/screens/DeleteAccountScreen';
