export { LayoutsScreen as default } from '../../src/speedometer/layouts/LayoutsScreen';
