export { HudScreen as default } from '../src/speedometer/hud/HudScreen';
