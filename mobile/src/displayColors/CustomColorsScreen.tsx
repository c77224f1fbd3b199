import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { Button } from '../components/Button';
import { ButtonRow } from '../components/ButtonRow';
import { FormInput } from '../components/FormInput';
import { Notice } from '../components/Notice';
import { ScrollContent } from '../components/ScrollContent';
import { SegmentedPicker, type PickerOption } from '../components/SegmentedPicker';
import { StackPage } from '../navigation/StackPage';
import { useDiscardGuard } from '../navigation/useDiscardGuard';
import { useSettings, useUpdateSettings } from '../settings/useSettings';
import { SPACING } from '../theme/tokens';
import type { ColorPair } from './colorPresets';
import { colorCodeSchema, findColorPairError } from './colorValidation';
import { SpeedSample } from './SpeedSample';
import { SwatchPicker } from './SwatchPicker';

const COLOR_FIELDS: PickerOption<keyof ColorPair>[] = [
  { value: 'textColor', label: 'Text' },
  { value: 'bgColor', label: 'Background' },
];

const formSchema = z.object({ textColor: colorCodeSchema, bgColor: colorCodeSchema });

export function CustomColorsScreen(): ReactElement {
  const { textColor, bgColor } = useSettings();
  const updateSettings = useUpdateSettings();
  const [activeField, setActiveField] = useState<keyof ColorPair>('textColor');
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { textColor, bgColor },
  });
  const { discardDialog, leaveScreen } = useDiscardGuard(formState.isDirty);

  // The stored colour stands in for a code that is still being typed.
  const codes = useWatch({ control });
  const previewPair: ColorPair = {
    textColor: colorCodeSchema.safeParse(codes.textColor).data ?? textColor,
    bgColor: colorCodeSchema.safeParse(codes.bgColor).data ?? bgColor,
  };
  const pairError = formSchema.safeParse(codes).success ? findColorPairError(previewPair) : null;

  const saveColors = handleSubmit(async (pair) => {
    if (await updateSettings(pair)) leaveScreen();
  });

  return (
    <StackPage title="Custom colours">
      <ScrollContent>
        <View style={styles.form}>
          <View accessible role="img" aria-label="Preview">
            <SpeedSample {...previewPair} />
          </View>
          <SegmentedPicker
            label="Colour to change"
            options={COLOR_FIELDS}
            value={activeField}
            onChange={setActiveField}
          />
          <SwatchPicker
            color={previewPair[activeField]}
            onChange={(color) =>
              setValue(activeField, color, { shouldDirty: true, shouldValidate: true })
            }
          />
          <ButtonRow>
            {COLOR_FIELDS.map(({ value, label }) => (
              <FormInput
                key={value}
                control={control}
                name={value}
                label={`${label} code`}
                autoCapitalize="characters"
                autoCorrect={false}
                enterKeyHint="done"
              />
            ))}
          </ButtonRow>
          {pairError !== null && <Notice tone="danger" message={pairError} />}
        </View>
        <Button
          label="Save"
          isDisabled={pairError !== null}
          isBusy={formState.isSubmitting}
          onPress={saveColors}
        />
      </ScrollContent>
      {discardDialog}
    </StackPage>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.md },
});
