import type { ScreenOrientation } from '../platform/screenControl';
import type { Services } from '../platform/services';
import type { Unsubscribe } from '../platform/subscription';
import { computeHeadingDeg } from './heading';
import { filterReading, type FilteredReading } from './readingFilter';

export interface CompassState {
  /** Whole degrees from 0 to 359, or null while the sensors give no direction. */
  headingDeg: number | null;
  needsCalibration: boolean;
}

/** Runs the sensors, and reports a state for each of their readings. */
export function watchCompass(
  { clock, compassSensors, screen }: Pick<Services, 'clock' | 'compassSensors' | 'screen'>,
  listener: (state: CompassState) => void,
): Unsubscribe {
  let orientation: ScreenOrientation = 'portraitUp';
  let filteredReading: FilteredReading | null = null;

  const unsubscribeFromOrientation = screen.watchOrientation((nextOrientation) => {
    orientation = nextOrientation;
  });
  const unsubscribeFromReadings = compassSensors.watchReadings((reading) => {
    filteredReading = filterReading(filteredReading, reading, clock.getMonotonicMs());
    const headingDeg = computeHeadingDeg(filteredReading, orientation);
    listener({
      headingDeg: headingDeg === null ? null : Math.round(headingDeg) % 360,
      needsCalibration: headingDeg === null || !filteredReading.isFieldPlausible,
    });
  });

  return () => {
    unsubscribeFromOrientation();
    unsubscribeFromReadings();
  };
}
