export { CustomColorsScreen as default } from '../../../src/displayColors/CustomColorsScreen';
