import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Button } from '../components/Button';
import { ButtonRow } from '../components/ButtonRow';
import { useRuntime } from '../runtime/useRuntime';
import type { Trip } from '../trips/trip';
import { createExportFile, type ExportFormat } from './exportFile';

const EXPORT_FORMATS: ExportFormat[] = ['gpx', 'csv'];
const FAILURE_MESSAGE = 'Could not save the file. Free some storage or choose another folder.';

export function ExportButtons({ trip }: { trip: Trip }): ReactElement {
  const { services, toasts, trips } = useRuntime();
  const {
    mutate: exportTrip,
    isPending,
    variables: pendingFormat,
  } = useMutation({
    async mutationFn(exportFormat: ExportFormat) {
      const file = await createExportFile(trips, trip, exportFormat);
      const result = await services.fileSaver.saveFile(file);
      if (result === 'saved')
        toasts.showToast({ message: `The ${exportFormat.toUpperCase()} file was saved.` });
    },
    onError(error, exportFormat) {
      services.logError(`Exporting trip ${trip.id} as ${exportFormat} failed`, error);
      toasts.showToast({ message: FAILURE_MESSAGE });
    },
  });

  return (
    <ButtonRow>
      {EXPORT_FORMATS.map((exportFormat) => (
        <Button
          key={exportFormat}
          label={`Save as ${exportFormat.toUpperCase()}`}
          variant="outlined"
          isBusy={isPending && pendingFormat === exportFormat}
          isDisabled={isPending && pendingFormat !== exportFormat}
          onPress={() => exportTrip(exportFormat)}
        />
      ))}
    </ButtonRow>
  );
}
