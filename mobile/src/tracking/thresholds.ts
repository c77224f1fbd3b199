/** A lower speed is receiver noise: it displays as 0 and counts as idle. */
export const IDLE_SPEED_MS = 0.5;

/** Faster than any airliner, so a higher reported or implied speed is a fault. */
export const MAX_SPEED_MS = 350;

/** A fix with a larger accuracy radius feeds only the gap estimate. */
export const MAX_ACCURACY_M = 30;

/** A longer interval between valid fixes is a gap. */
export const MAX_INTERVAL_S = 10;

/** The interval at which the app requests fixes. */
export const NOMINAL_INTERVAL_S = 1;

/** Phones report 3 to 15 m under open sky. A larger radius means a weak signal. */
export const GOOD_ACCURACY_M = 15;
