export { BackupScreen as default } from '../../../src/backup/screens/BackupScreen';
