import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { ClockStat } from '../../metrics/ClockStat';
import { Metric } from '../../metrics/Metric';
import { useColors } from '../../theme/useColors';
import type { StatsPlan } from './statsPlan';
import { StatsTable } from './StatsTable';

/** The button lies behind the stats, because a screen reader skips the children of a button. */
export function StatsPanel({ plan }: { plan: StatsPlan }): ReactElement {
  const colors = useColors();
  const { textScale } = plan;
  return (
    <>
      <Pressable
        role="button"
        aria-label="Open Live Stats"
        onPress={() => router.navigate('/live-stats')}
        style={({ pressed }) => [
          StyleSheet.absoluteFill,
          pressed && { backgroundColor: colors.track },
        ]}
      />
      <StatsTable
        plan={plan}
        renderStat={(id) =>
          id === 'clock' ? (
            <ClockStat textScale={textScale} />
          ) : (
            <Metric id={id} textScale={textScale} />
          )
        }
      />
    </>
  );
}
