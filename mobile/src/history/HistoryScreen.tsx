import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../components/EmptyState';
import { SegmentedPicker, type PickerOption } from '../components/SegmentedPicker';
import { TabPage } from '../navigation/TabPage';
import { useRuntime } from '../runtime/useRuntime';
import { SIZE, SPACING } from '../theme/tokens';
import type { RecordKind } from './recordKind';
import { RecordList } from './RecordList';
import { describeTrip, describeWalk } from './rowText';

const KIND_OPTIONS: PickerOption<RecordKind>[] = [
  { value: 'trip', label: 'Trips' },
  { value: 'walk', label: 'Walks' },
];

function TripList(): ReactElement {
  const message = 'No trips yet — press Start on the speedometer.';
  return (
    <RecordList
      kind="trip"
      reader={useRuntime().trips}
      describeRecord={describeTrip}
      emptyState={<EmptyState icon="speedometer-outline" message={message} />}
    />
  );
}

function WalkList(): ReactElement {
  const message = 'No walks yet — press Start on the pedometer.';
  return (
    <RecordList
      kind="walk"
      reader={useRuntime().walks}
      describeRecord={describeWalk}
      emptyState={<EmptyState icon="footsteps-outline" message={message} />}
    />
  );
}

/** The route parameter `kind` selects the segment, so that another screen can link to Walks. */
export function HistoryScreen(): ReactElement {
  const { kind = 'trip' } = useLocalSearchParams<{ kind?: RecordKind }>();
  return (
    <TabPage title="History">
      <View style={styles.column}>
        <View style={styles.picker}>
          <SegmentedPicker
            label="Type of record"
            options={KIND_OPTIONS}
            value={kind}
            onChange={(value) => router.setParams({ kind: value })}
          />
        </View>
        {kind === 'walk' ? <WalkList /> : <TripList />}
      </View>
    </TabPage>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: SIZE.maxContentWidth },
  picker: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
});
