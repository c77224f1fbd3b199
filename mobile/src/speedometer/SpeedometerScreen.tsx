import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollContent } from '../components/ScrollContent';
import { TouchTarget } from '../components/TouchTarget';
import { Metric } from '../metrics/Metric';
import { TabPage } from '../navigation/TabPage';
import { LocationGate } from '../permissions/LocationGate';
import { LocationNotice } from '../permissions/LocationNotice';
import { TripButtons } from './TripButtons';
import { WriteFailureNotice } from './WriteFailureNotice';

export function SpeedometerScreen(): ReactElement {
  return (
    <TabPage title="Speedometer">
      <LocationGate>
        <LocationNotice />
        <WriteFailureNotice />
        <ScrollContent>
          <Metric id="speed" />
          <TouchTarget aria-label="Open Live Stats" onPress={() => router.navigate('/live-stats')}>
            <Metric id="distance" />
            <Metric id="stopwatch" />
            <Metric id="odometer" />
          </TouchTarget>
          <TripButtons />
        </ScrollContent>
      </LocationGate>
    </TabPage>
  );
}
