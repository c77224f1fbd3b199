import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ScrollContent } from '../components/ScrollContent';
import { ThemedText } from '../components/ThemedText';
import { DeleteRecordButton } from '../history/DeleteRecordButton';
import { RecordContent, useRouteRecord } from '../history/RecordContent';
import { StackPage } from '../navigation/StackPage';
import { useRuntime } from '../runtime/useRuntime';
import { formatCount } from '../units/numberFormat';
import { formatTimeRange } from '../units/timeFormat';
import { WalkPace } from './WalkPace';
import type { WalkSession } from './walkRepository';
import { WalkStats } from './WalkStats';

function WalkSummary({ walk }: { walk: WalkSession }): ReactElement {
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
      <WalkStats walk={walk} columnCount={3} />
      <WalkPace walk={walk} />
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
    <StackPage
      title="Walk"
      actions={query.data && <DeleteRecordButton kind="walk" id={query.data.id} />}
    >
      <RecordContent kind="walk" query={query}>
        {(walk) => <WalkSummary walk={walk} />}
      </RecordContent>
    </StackPage>
  );
}
