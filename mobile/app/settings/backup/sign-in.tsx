export { SignInScreen as default } from '../../../src/backup/screens/SignInScreen';
