export { DevicesScreen as default } from '../../../src/backup/screens/DevicesScreen';
