import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '../components/Button';
import { FormInput } from '../components/FormInput';
import { ScrollContent } from '../components/ScrollContent';
import { ThemedText } from '../components/ThemedText';
import { useMetric } from '../metrics/useMetric';
import { StackPage } from '../navigation/StackPage';
import { useDiscardGuard } from '../navigation/useDiscardGuard';
import { useAwaitWrite } from '../runtime/useAwaitWrite';
import { useRuntime } from '../runtime/useRuntime';
import { joinQuantity } from '../units/numberFormat';
import { createNumberSchema, parseGroupedDecimal } from '../units/numberInput';
import { formatLongDistance } from '../units/quantityFormat';
import { convertToSi, getLongDistanceUnit, type DisplayUnit } from '../units/units';
import { useSettings } from './useSettings';

/** Seven digits, as on a lorry's odometer. */
const MAX_READING = 9_999_999;

/** Reads text in `unit` and gives metres. */
function createReadingSchema(unit: DisplayUnit): z.ZodType<number, string> {
  return createNumberSchema({
    min: 0,
    max: MAX_READING,
    unitSymbol: unit.symbol,
    parseNumber: parseGroupedDecimal,
  }).transform((reading) => convertToSi(reading, unit));
}

export function OdometerScreen(): ReactElement {
  const { odometer } = useRuntime();
  const settings = useSettings();
  const awaitWrite = useAwaitWrite();
  const currentReading = useMetric('odometer');
  const unit = getLongDistanceUnit(settings);
  const readingSchema = createReadingSchema(unit);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ reading: readingSchema })),
    defaultValues: { reading: '' },
  });
  const { discardDialog, leaveScreen } = useDiscardGuard(formState.isDirty);

  const typedM = readingSchema.safeParse(useWatch({ control, name: 'reading' })).data;
  const hint =
    typedM === undefined
      ? `It now reads ${joinQuantity(currentReading)}.`
      : `It will read ${joinQuantity(formatLongDistance(typedM, settings))}.`;

  const saveReading = handleSubmit(async ({ reading }) => {
    if (await awaitWrite(odometer.setReading(reading))) leaveScreen();
  });

  return (
    <StackPage title="Starting value">
      <ScrollContent>
        <ThemedText color="secondaryText">
          Enter your vehicle’s reading. Every trip that you record is added to it.
        </ThemedText>
        <FormInput
          control={control}
          name="reading"
          label={`Odometer (${unit.symbol})`}
          hint={hint}
          inputMode="decimal"
          autoFocus
          onSubmitEditing={() => saveReading()}
        />
        <Button label="Save" isBusy={formState.isSubmitting} onPress={saveReading} />
      </ScrollContent>
      {discardDialog}
    </StackPage>
  );
}
