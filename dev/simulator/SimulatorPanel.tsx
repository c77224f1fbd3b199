import { Button } from '@waymeter/mobile/src/components/Button';
import { ScrollContent } from '@waymeter/mobile/src/components/ScrollContent';
import { Section } from '@waymeter/mobile/src/components/Section';
import { ThemedText } from '@waymeter/mobile/src/components/ThemedText';
import type { ReactElement } from 'react';
import { useStore, type StoreApi } from 'zustand';
import type { DeviceState } from '../fakes/deviceState';
import { ChoiceControl, NumberControl, SwitchControl } from './controls';
import type { Simulator } from './simulator';

type FieldBinder<State> = <Key extends keyof State>(
  key: Key,
) => { value: State[Key]; onChange(value: State[Key]): void };

function useFieldBinder<State>(store: StoreApi<State>): FieldBinder<State> {
  const state = useStore(store);
  return (key) => ({
    value: state[key],
    onChange: (value) => store.setState((current) => ({ ...current, [key]: value })),
  });
}

function describeOutputs(state: DeviceState): string {
  return [
    `Tones: ${state.toneCount}, vibrations: ${state.vibrationCount}`,
    `Background location: ${state.hasBackgroundUpdates ? 'on' : 'off'}`,
    `Screen kept awake by: ${state.keepAwakeTags.join(', ') || 'nothing'}`,
    `Orientation lock: ${state.lockedOrientation ?? 'none'}`,
    `System settings opened: ${state.openedSettings ?? 'none'}`,
    `Last saved file: ${state.savedFiles.at(-1)?.name ?? 'none'}`,
  ].join('\n');
}

export function SimulatorPanel({ simulator }: { simulator: Simulator }): ReactElement {
  const bindDevice = useFieldBinder(simulator.device);
  const bindScenario = useFieldBinder(simulator.scenario);
  const outputs = useStore(simulator.device, describeOutputs);
  return (
    <ScrollContent>
      <Section title="Position">
        <ChoiceControl
          label="Fixes"
          choices={{ constant: 'Constant speed', demoDrive: 'Demo drive', noSignal: 'No signal' }}
          {...bindScenario('source')}
        />
        <NumberControl label="Speed (km/h)" {...bindScenario('speedKmh')} />
        <NumberControl label="Accuracy (m)" {...bindScenario('accuracyM')} />
        <NumberControl label="Heading (°)" {...bindScenario('headingDeg')} />
      </Section>
      <Section title="Permissions">
        <ChoiceControl
          label="Location access"
          choices={{
            undetermined: 'Not asked',
            always: 'Always',
            whileInUse: 'While in use',
            approximate: 'Approximate',
            denied: 'Denied',
            servicesOff: 'Services off',
            noHardware: 'No receiver',
          }}
          {...bindDevice('locationAccess')}
        />
        <ChoiceControl
          label="Motion access"
          choices={{
            undetermined: 'Not asked',
            granted: 'Granted',
            denied: 'Denied',
            noHardware: 'No step counter',
          }}
          {...bindDevice('motionAccess')}
        />
      </Section>
      <Section title="Sensors">
        <Button
          label="Walk 1,000 steps"
          variant="outlined"
          onPress={() => simulator.services.stepCounter.addSteps(1000)}
        />
        <NumberControl label="Steps per second" {...bindScenario('stepsPerSecond')} />
        <SwitchControl
          label="Counts steps when locked"
          {...bindDevice('countsStepsInBackground')}
        />
        <SwitchControl label="Magnetometer" {...bindDevice('hasMagnetometer')} />
        <NumberControl label="Magnetic field (µT)" {...bindScenario('fieldStrengthUt')} />
      </Section>
      <Section title="Device">
        <SwitchControl label="Online" {...bindDevice('isOnline')} />
        <SwitchControl label="App in foreground" {...bindDevice('isForeground')} />
        <SwitchControl label="Fail writes" {...bindDevice('areWritesFailing')} />
        <SwitchControl label="Fail map tiles" {...bindDevice('areTilesFailing')} />
        <SwitchControl label="Fail sound and vibration" {...bindDevice('isAlertOutputFailing')} />
        <SwitchControl
          label="Cancel the directory picker"
          {...bindDevice('isDirectoryPickerCancelled')}
        />
      </Section>
      <Section title="Outputs">
        <ThemedText variant="detail">{outputs}</ThemedText>
      </Section>
    </ScrollContent>
  );
}
