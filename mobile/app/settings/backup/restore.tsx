export { RestoreSettingsScreen as default } from '../../../src/backup/screens/RestoreSettingsScreen';
