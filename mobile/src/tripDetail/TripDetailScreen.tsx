import { Stack } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { IconButton } from '../components/IconButton';
import { DeleteRecordButton } from '../history/DeleteRecordButton';
import { RecordContent, useRouteRecord } from '../history/RecordContent';
import { StackPage } from '../navigation/StackPage';
import { useRuntime } from '../runtime/useRuntime';
import type { Trip } from '../trips/trip';
import { RenameTripDialog } from './RenameTripDialog';
import { TripReview } from './TripReview';

function TripActions({ trip }: { trip: Trip }): ReactElement {
  const [isRenaming, setIsRenaming] = useState(false);
  return (
    <>
      <IconButton icon="pencil-outline" label="Rename trip" onPress={() => setIsRenaming(true)} />
      <DeleteRecordButton kind="trip" id={trip.id} />
      {isRenaming && <RenameTripDialog trip={trip} onClose={() => setIsRenaming(false)} />}
    </>
  );
}

export function TripDetailScreen(): ReactElement {
  const query = useRouteRecord('trip', useRuntime().trips);
  return (
    <StackPage
      title={query.data?.name ?? 'Trip'}
      actions={query.data && <TripActions trip={query.data} />}
    >
      {/* On iOS 26 a swipe anywhere goes back, which would take over a drag on the chart. */}
      <Stack.Screen options={{ fullScreenGestureEnabled: false }} />
      <RecordContent kind="trip" query={query}>
        {(trip) => <TripReview key={trip.id} trip={trip} />}
      </RecordContent>
    </StackPage>
  );
}
