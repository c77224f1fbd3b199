import { useEffect, type ReactElement } from 'react';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import { useColors } from '../../theme/useColors';
import { createArcPath, SWEEP_RAD, TRACK } from './gaugeGeometry';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const TRACK_PATH = createArcPath(0, 1, TRACK.radius);
const TRACK_LENGTH = TRACK.radius * SWEEP_RAD;

/** It ends before the next fix, so that the arc is never a reading behind the digits. */
const TIMING = {
  duration: 700,
  easing: Easing.out(Easing.quad),
  reduceMotion: ReduceMotion.System,
};

/** The track, filled up to `fraction` by an animation on the UI thread. */
export function SpeedArc({ fraction }: { fraction: number }): ReactElement {
  const colors = useColors();
  const animatedFraction = useSharedValue(fraction);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: TRACK_LENGTH * (1 - animatedFraction.get()),
  }));

  useEffect(() => {
    animatedFraction.set(withTiming(fraction, TIMING));
  }, [animatedFraction, fraction]);

  return (
    <>
      <Path d={TRACK_PATH} fill="none" stroke={colors.track} strokeWidth={TRACK.width} />
      <AnimatedPath
        testID="speed-arc"
        d={TRACK_PATH}
        fill="none"
        stroke={colors.text}
        strokeWidth={TRACK.width}
        strokeDasharray={[TRACK_LENGTH, TRACK_LENGTH]}
        animatedProps={animatedProps}
      />
    </>
  );
}
