import type { ReactElement } from 'react';
import { AlertsSection } from '../alerts/AlertsSection';
import { BackupSection } from '../backup/BackupSection';
import { ScrollContent } from '../components/ScrollContent';
import { ThemedText } from '../components/ThemedText';
import { StackPage } from '../navigation/StackPage';
import { PedometerSection } from '../pedometer/PedometerSection';
import { useRuntime } from '../runtime/useRuntime';
import { DisplaySection } from '../speedometer/DisplaySection';
import { OdometerSection } from './OdometerSection';
import { UnitSections } from './UnitSections';

export function SettingsScreen(): ReactElement {
  const { appVersion } = useRuntime().services;
  return (
    <StackPage title="Settings">
      <ScrollContent>
        <UnitSections />
        <DisplaySection />
        <AlertsSection />
        <OdometerSection />
        <PedometerSection />
        <BackupSection />
        <ThemedText variant="detail" color="secondaryText">
          Waymeter {appVersion}
        </ThemedText>
      </ScrollContent>
    </StackPage>
  );
}
