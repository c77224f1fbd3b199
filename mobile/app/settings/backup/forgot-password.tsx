export { ForgotPasswordScreen as default } from '../../../src/backup/screens/ForgotPasswordScreen';
