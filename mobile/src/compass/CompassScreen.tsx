import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { Notice } from '../components/Notice';
import { QueryContent } from '../components/QueryContent';
import { ReadoutLayout } from '../components/ReadoutLayout';
import { StatGrid } from '../components/StatGrid';
import { Metric } from '../metrics/Metric';
import { TabPage } from '../navigation/TabPage';
import { ReceiverGate } from '../permissions/LocationGate';
import { useRuntime } from '../runtime/useRuntime';
import { useIsScreenVisible } from '../runtime/useVisibleStore';
import { CompassDial } from './CompassDial';
import { useCompass } from './useCompass';

const CALIBRATION_HINT =
  'The compass needs calibrating. Move the phone away from magnets and metal, then wave it in a figure of eight.';

function LiveCompass(): ReactElement {
  const { headingDeg, needsCalibration } = useCompass();
  return (
    <ReadoutLayout
      notices={needsCalibration && <Notice tone="warning" message={CALIBRATION_HINT} />}
      renderReadout={(area) => <CompassDial headingDeg={headingDeg} area={area} />}
    >
      <StatGrid columnCount={2}>
        <Metric id="latitude" />
        <Metric id="longitude" />
      </StatGrid>
    </ReadoutLayout>
  );
}

function UnsupportedState(): ReactElement {
  return (
    <EmptyState
      icon="compass-outline"
      title="Compass not supported"
      message="This device has no magnetic sensor. Live Stats still shows your direction of travel while you move."
    >
      <Button
        label="Open Live Stats"
        variant="outlined"
        onPress={() => router.navigate('/live-stats')}
      />
    </EmptyState>
  );
}

export function CompassScreen(): ReactElement {
  const { compassSensors } = useRuntime().services;
  const query = useQuery({
    queryKey: ['compassAvailability'],
    queryFn: () => compassSensors.isAvailable(),
    enabled: useIsScreenVisible(),
  });
  return (
    <TabPage title="Compass">
      <ReceiverGate>
        <QueryContent query={query} errorMessage="The compass could not be started.">
          {(isAvailable) => (isAvailable ? <LiveCompass /> : <UnsupportedState />)}
        </QueryContent>
      </ReceiverGate>
    </TabPage>
  );
}
