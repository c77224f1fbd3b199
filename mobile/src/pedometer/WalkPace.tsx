import type { ReactElement } from 'react';
import { ListRow } from '../components/ListRow';
import { Section } from '../components/Section';
import { ThemedText } from '../components/ThemedText';
import { useSettings } from '../settings/useSettings';
import { formatNumber, joinQuantity, type Quantity } from '../units/numberFormat';
import { formatSpeed } from '../units/quantityFormat';
import { computeStepsPerS } from './cadence';
import type { WalkSession } from './walkRepository';

function PaceRow({ label, quantity }: { label: string; quantity: Quantity }): ReactElement {
  return (
    <ListRow label={label}>
      <ThemedText>{joinQuantity(quantity)}</ThemedText>
    </ListRow>
  );
}

/** Renders nothing for a walk whose steps and duration give no plausible rate. */
export function WalkPace({ walk }: { walk: WalkSession }): ReactElement | null {
  const settings = useSettings();
  // `elapsedS` is rounded down, which would overstate the rates of a short walk.
  const durationMs = Date.parse(walk.endedAt) - Date.parse(walk.startedAt);
  const stepsPerS = computeStepsPerS(walk.steps, durationMs);
  if (stepsPerS === null) return null;

  const averageSpeedMs = (1000 * walk.distanceM) / durationMs;
  return (
    <Section title="Pace">
      <PaceRow label="Average speed" quantity={formatSpeed(averageSpeedMs, settings)} />
      <PaceRow label="Maximum speed" quantity={formatSpeed(walk.maxSpeedMs, settings)} />
      <PaceRow label="Steps a minute" quantity={{ value: formatNumber(stepsPerS * 60) }} />
    </Section>
  );
}
