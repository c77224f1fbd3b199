import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../components/Button';
import { Notice } from '../components/Notice';
import { ScrollContent } from '../components/ScrollContent';
import { ThemedText } from '../components/ThemedText';
import { StackPage } from '../navigation/StackPage';
import { SPACING } from '../theme/tokens';
import { LimitRow } from './LimitRow';
import { MAX_LIMIT_COUNT } from './speedLimit';
import { TopSpeedForm } from './TopSpeedForm';
import { useLimits } from './useLimits';

function getListNote(limitCount: number): string {
  if (limitCount === 0)
    return 'No limits yet. Add one to be warned when you go too fast or too slow.';
  if (limitCount >= MAX_LIMIT_COUNT) return `Maximum ${MAX_LIMIT_COUNT} limits`;
  return 'Each limit also has a switch on the speedometer.';
}

export function LimitsScreen(): ReactElement {
  const limits = useLimits();
  return (
    <StackPage title="Speed Limits">
      <ScrollContent>
        <Notice tone="info" message="Alerts sound only while a trip is recording." />
        <View>
          {limits.map((limit) => (
            <LimitRow key={limit.id} limit={limit} />
          ))}
          <ThemedText variant="detail" color="secondaryText" style={styles.note}>
            {getListNote(limits.length)}
          </ThemedText>
          <Button
            label="Add limit"
            icon="add"
            isDisabled={limits.length >= MAX_LIMIT_COUNT}
            onPress={() => router.navigate('/settings/limits/new')}
          />
        </View>
        <TopSpeedForm />
      </ScrollContent>
    </StackPage>
  );
}

const styles = StyleSheet.create({
  note: { marginVertical: SPACING.md },
});
