import { router } from 'expo-router';
import { Fragment, type ReactElement } from 'react';
import { Button } from '../components/Button';
import { ButtonRow } from '../components/ButtonRow';
import { ReadoutLayout } from '../components/ReadoutLayout';
import { TabPage } from '../navigation/TabPage';
import { ReceiverGate } from '../permissions/LocationGate';
import { useWindowLayout } from '../theme/useWindowLayout';
import { PedometerNotices } from './PedometerNotices';
import { StepReadout } from './StepReadout';
import { useWalkState } from './useWalkState';
import { WalkButton } from './WalkButton';
import { WalkStats } from './WalkStats';

function WalkActions(): ReactElement {
  const { isLandscape } = useWindowLayout();
  // The side panel is too narrow for a row, and stacks the buttons itself.
  const Container = isLandscape ? Fragment : ButtonRow;
  return (
    <Container>
      <WalkButton />
      <Button
        label="All walks"
        icon="list-outline"
        variant="outlined"
        isLarge
        onPress={() => router.navigate('/history?kind=walk')}
      />
    </Container>
  );
}

function LivePedometer(): ReactElement {
  const { isLandscape } = useWindowLayout();
  const walk = useWalkState((state) => state.walk);
  return (
    <ReadoutLayout
      notices={<PedometerNotices />}
      renderReadout={(area) => <StepReadout area={area} />}
      actions={<WalkActions />}
    >
      <WalkStats walk={walk} columnCount={isLandscape ? 2 : 3} />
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
