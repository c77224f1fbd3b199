import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '../components/IconButton';
import { ListRow } from '../components/ListRow';
import { ScrollContent } from '../components/ScrollContent';
import { Section } from '../components/Section';
import { ThemedText } from '../components/ThemedText';
import { DeleteRecordDialog } from '../history/DeleteRecordDialog';
import { RecordContent, useRouteRecord } from '../history/RecordContent';
import { navigateBack } from '../navigation/navigateBack';
import { StackPage } from '../navigation/StackPage';
import { useRuntime } from '../runtime/useRuntime';
import { useSettings } from '../settings/useSettings';
import { formatCount, formatNumber, joinQuantity, type Quantity } from '../units/numberFormat';
import { formatSpeed } from '../units/quantityFormat';
import { formatTimeRange } from '../units/timeFormat';
import type { WalkSession } from './walkRepository';
import { WalkStats } from './WalkStats';

function DeleteWalkButton({ id }: { id: string }): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton icon="trash-outline" label="Delete walk" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <DeleteRecordDialog
          kind="walk"
          id={id}
          onClose={() => setIsConfirming(false)}
          onDeleted={navigateBack}
        />
      )}
    </>
  );
}

function PaceRow({ label, quantity }: { label: string; quantity: Quantity }): ReactElement {
  return (
    <ListRow label={label}>
      <ThemedText>{joinQuantity(quantity)}</ThemedText>
    </ListRow>
  );
}

function WalkSummary({ walk }: { walk: WalkSession }): ReactElement {
  const settings = useSettings();
  // `elapsedS` is rounded down, which would overstate the rates of a short walk.
  const durationS = (Date.parse(walk.endedAt) - Date.parse(walk.startedAt)) / 1000;
  const averageSpeedMs = durationS > 0 ? walk.distanceM / durationS : 0;
  const stepsPerMinute = durationS > 0 ? (walk.steps / durationS) * 60 : 0;
  return (
    <ScrollContent>
      <View>
        <ThemedText variant="detail" color="secondaryText">
          {formatTimeRange(walk.startedAt, walk.endedAt)}
        </ThemedText>
        <ThemedText variant="metric" color="accent">
          {formatCount(walk.steps, 'step')}
        </ThemedText>
      </View>
      <WalkStats walk={walk} />
      <Section title="Pace">
        <PaceRow label="Average speed" quantity={formatSpeed(averageSpeedMs, settings)} />
        <PaceRow label="Maximum speed" quantity={formatSpeed(walk.maxSpeedMs, settings)} />
        <PaceRow label="Steps a minute" quantity={{ value: formatNumber(stepsPerMinute) }} />
      </Section>
      <ThemedText variant="detail" color="secondaryText">
        Distance, speed and calories are estimates from the step length and weight that were set
        when this walk ended.
      </ThemedText>
    </ScrollContent>
  );
}

export function WalkDetailScreen(): ReactElement {
  const query = useRouteRecord('walk', useRuntime().walks);
  return (
    <StackPage title="Walk" actions={query.data && <DeleteWalkButton id={query.data.id} />}>
      <RecordContent kind="walk" query={query}>
        {(walk) => <WalkSummary walk={walk} />}
      </RecordContent>
    </StackPage>
  );
}
