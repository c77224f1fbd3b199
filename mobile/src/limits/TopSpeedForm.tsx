import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { Button } from '../components/Button';
import { ButtonRow } from '../components/ButtonRow';
import { FormInput } from '../components/FormInput';
import { useDiscardGuard } from '../navigation/useDiscardGuard';
import { useSettings, useUpdateSettings } from '../settings/useSettings';
import { SPACING } from '../theme/tokens';
import { getSpeedUnit } from '../units/units';
import { formatLimitSpeed } from './limitFormat';
import { createSpeedFieldSchema, formatSpeedField } from './limitSchemas';

export function TopSpeedForm(): ReactElement {
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const storedMs = settings.topSpeedMs;
  const { control, formState, handleSubmit, reset } = useForm({
    resolver: zodResolver(z.object({ topSpeedMs: createSpeedFieldSchema(storedMs, settings) })),
    defaultValues: { topSpeedMs: formatSpeedField(storedMs, settings) },
  });
  const { discardDialog } = useDiscardGuard(formState.isDirty);

  async function storeTopSpeed(topSpeedMs: number | null): Promise<void> {
    if (!(await updateSettings({ topSpeedMs }))) return;
    reset({ topSpeedMs: formatSpeedField(topSpeedMs, settings) });
    Keyboard.dismiss();
  }

  const saveTopSpeed = handleSubmit(({ topSpeedMs }) => storeTopSpeed(topSpeedMs));
  const hint =
    storedMs === null
      ? 'Not set. A top speed alerts you even when every limit is off.'
      : `Alerts you above ${formatLimitSpeed(storedMs, settings)}, even when every limit is off.`;

  return (
    <View style={styles.form}>
      <FormInput
        control={control}
        name="topSpeedMs"
        label={`Top speed (${getSpeedUnit(settings).symbol})`}
        hint={hint}
        inputMode="decimal"
        enterKeyHint="done"
        onSubmitEditing={() => saveTopSpeed()}
      />
      <ButtonRow>
        <Button
          label="Clear"
          variant="outlined"
          isDisabled={storedMs === null}
          onPress={() => storeTopSpeed(null)}
        />
        <Button label="Save" isDisabled={!formState.isDirty} onPress={saveTopSpeed} />
      </ButtonRow>
      {discardDialog}
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.md },
});
