import { useEffect, useRef } from 'react';
import {
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { unwrapAngle } from '../units/angle';

/** The duration outlasts the 200 ms between Android's readings, so that a turn looks continuous. */
const TIMING = {
  duration: 300,
  easing: Easing.out(Easing.quad),
  reduceMotion: ReduceMotion.System,
};

/** Returns an angle in degrees that follows `headingDeg` along the shorter arc. */
export function useDialAngle(headingDeg: number | null): SharedValue<number> {
  const angleDeg = useSharedValue(0);
  const targetDegRef = useRef<number | null>(null);

  useEffect(() => {
    if (headingDeg === null) return;
    const previousDeg = targetDegRef.current;
    const targetDeg = unwrapAngle(headingDeg, previousDeg ?? headingDeg);
    targetDegRef.current = targetDeg;
    angleDeg.set(previousDeg === null ? targetDeg : withTiming(targetDeg, TIMING));
  }, [angleDeg, headingDeg]);

  return angleDeg;
}
