import type { ReactElement } from 'react';
import { ScrollContent } from '../components/ScrollContent';
import { Section } from '../components/Section';
import { StatGrid } from '../components/StatGrid';
import { StackPage } from '../navigation/StackPage';
import { useRecorderState } from '../runtime/useRecorderState';
import { hasGapEstimate } from '../trips/trip';
import { ClockStat } from './ClockStat';
import { Metric } from './Metric';

export function LiveStatsScreen(): ReactElement {
  const showsGap = useRecorderState(({ trip }) => trip !== null && hasGapEstimate(trip));
  return (
    <StackPage title="Live Stats" isSheet>
      <ScrollContent>
        <Section title="Speed">
          <StatGrid columnCount={2}>
            <Metric id="speed" label="Current" />
            <Metric id="averageSpeed" />
            <Metric id="movingSpeed" />
            <Metric id="maxSpeed" />
          </StatGrid>
        </Section>
        <Section title="Distance">
          <StatGrid columnCount={2}>
            <Metric id="distance" label="Trip distance" />
            {showsGap && <Metric id="gapDistance" />}
            <Metric id="odometer" />
          </StatGrid>
        </Section>
        <Section title="Time">
          <StatGrid columnCount={2}>
            <Metric id="stopwatch" label="Stopwatch" />
            <ClockStat />
            <Metric id="movingTime" />
            <Metric id="idleTime" />
            <Metric id="pauseTime" />
          </StatGrid>
        </Section>
        <Section title="Position">
          <StatGrid columnCount={2}>
            <Metric id="latitude" />
            <Metric id="longitude" />
            <Metric id="altitude" />
            <Metric id="heading" />
            <Metric id="accuracy" />
          </StatGrid>
        </Section>
      </ScrollContent>
    </StackPage>
  );
}
