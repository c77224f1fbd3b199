import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '../components/Button';
import { FormInput } from '../components/FormInput';
import { ScrollContent } from '../components/ScrollContent';
import { ThemedText } from '../components/ThemedText';
import { StackPage } from '../navigation/StackPage';
import { useDiscardGuard } from '../navigation/useDiscardGuard';
import { useSettings, useUpdateSettings } from '../settings/useSettings';
import { createNumberSchema } from '../units/numberInput';
import { convertToSi } from '../units/units';
import { formatMeasurement, getMeasurementUnit, type MeasurementKey } from './bodyMeasurements';

interface MeasurementFormProps {
  settingKey: MeasurementKey;
  title: string;
  explanation: string;
}

function MeasurementForm({ settingKey, title, explanation }: MeasurementFormProps): ReactElement {
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const unit = getMeasurementUnit(settingKey, settings);
  const storedText = formatMeasurement(settingKey, settings).value;
  const valueSchema = createNumberSchema({ min: unit.min, max: unit.max, unitSymbol: unit.symbol });
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ value: valueSchema })),
    defaultValues: { value: storedText },
  });
  const { discardDialog, leaveScreen } = useDiscardGuard(formState.isDirty);

  const saveValue = handleSubmit(async ({ value }) => {
    // `storedText` is rounded, so converting it back would change the setting.
    const siValue = value === Number(storedText) ? settings[settingKey] : convertToSi(value, unit);
    if (await updateSettings({ [settingKey]: siValue })) leaveScreen();
  });

  return (
    <StackPage title={title}>
      <ScrollContent>
        <ThemedText color="secondaryText">{explanation}</ThemedText>
        <FormInput
          control={control}
          name="value"
          label={`${title} (${unit.symbol})`}
          hint="Saved walks do not change."
          inputMode="decimal"
          autoFocus
          selectTextOnFocus
          onSubmitEditing={() => saveValue()}
        />
        <Button label="Save" isBusy={formState.isSubmitting} onPress={saveValue} />
      </ScrollContent>
      {discardDialog}
    </StackPage>
  );
}

export function WeightScreen(): ReactElement {
  return (
    <MeasurementForm
      settingKey="weightKg"
      title="Weight"
      explanation="The pedometer estimates the calories that you burn from your weight and your steps."
    />
  );
}

export function StepLengthScreen(): ReactElement {
  return (
    <MeasurementForm
      settingKey="stepLengthM"
      title="Step length"
      explanation="This turns your steps into distance. To find it, walk ten steps, measure how far you went and divide by ten."
    />
  );
}
