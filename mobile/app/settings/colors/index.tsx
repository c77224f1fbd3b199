export { ColorsScreen as default } from '../../../src/displayColors/ColorsScreen';
