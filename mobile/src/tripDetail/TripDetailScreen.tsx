import { Stack } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { IconButton } from '../components/IconButton';
import { DeleteRecordDialog } from '../history/DeleteRecordDialog';
import { RecordContent, useRouteRecord } from '../history/RecordContent';
import { navigateBack } from '../navigation/navigateBack';
import { StackPage } from '../navigation/StackPage';
import { useRuntime } from '../runtime/useRuntime';
import type { Trip } from '../trips/trip';
import { RenameTripDialog } from './RenameTripDialog';
import { TripReview } from './TripReview';

function TripActions({ trip }: { trip: Trip }): ReactElement {
  const [dialog, setDialog] = useState<'rename' | 'delete' | null>(null);
  const closeDialog = (): void => setDialog(null);
  return (
    <>
      <IconButton icon="pencil-outline" label="Rename trip" onPress={() => setDialog('rename')} />
      <IconButton icon="trash-outline" label="Delete trip" onPress={() => setDialog('delete')} />
      {dialog === 'rename' && <RenameTripDialog trip={trip} onClose={closeDialog} />}
      {dialog === 'delete' && (
        <DeleteRecordDialog
          kind="trip"
          id={trip.id}
          onClose={closeDialog}
          onDeleted={navigateBack}
        />
      )}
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
