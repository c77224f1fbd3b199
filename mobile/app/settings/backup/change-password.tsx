export { ChangePasswordScreen as default } from '../../../src/backup/screens/ChangePasswordScreen';
