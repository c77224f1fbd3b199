import { createDisplayColors } from '../displayColors/displayColors';

/** Black on amber whatever the user's colours. A black outline sets it off from a light display. */
export const CAUTION_COLORS = createDisplayColors('#000000', '#FFB020');
