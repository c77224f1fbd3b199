import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '../components/Button';
import { ButtonRow } from '../components/ButtonRow';
import { ReadoutLayout } from '../components/ReadoutLayout';
import { TabPage } from '../navigation/TabPage';
import { ReceiverGate } from '../permissions/LocationGate';
import { PedometerNotices } from './PedometerNotices';
import { StepReadout } from './StepReadout';
import { useWalkState } from './useWalkState';
import { WalkButton } from './WalkButton';
import { WalkStats } from './WalkStats';

function LivePedometer(): ReactElement {
  const walk = useWalkState((state) => state.walk);
  return (
    <ReadoutLayout
      notices={<PedometerNotices />}
      renderReadout={(area) => <StepReadout area={area} />}
      action={<WalkButton />}
    >
      <WalkStats walk={walk} />
      <ButtonRow>
        <Button
          label="All walks"
          icon="time-outline"
          variant="outlined"
          onPress={() => router.navigate('/history?kind=walk')}
        />
      </ButtonRow>
    </ReadoutLayout>
  );
}

export function PedometerScreen(): ReactElement {
  return (
    <TabPage title="Pedometer">
      <ReceiverGate>
        <LivePedometer />
      </ReceiverGate>
    </TabPage>
  );
}
