import { useState, type ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { TextInput, View, type TextInputProps } from 'react-native';
import { createStylesHook } from '../theme/createStylesHook';
import { RADIUS, SIZE, SPACING, TYPOGRAPHY } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import { ThemedText } from './ThemedText';

interface FormInputProps<Input extends FieldValues, Output> extends TextInputProps {
  control: Control<Input, unknown, Output>;
  name: FieldPath<Input>;
  label: string;
  /** Shown under the input while it has no error. */
  hint?: string;
}

/** A labelled text input of a react-hook-form form, with its error beneath it. */
export function FormInput<Input extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  ...inputProps
}: FormInputProps<Input, Output>): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });

  return (
    <View style={styles.field}>
      <ThemedText variant="label">{label}</ThemedText>
      <TextInput
        ref={ref}
        aria-label={label}
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        placeholderTextColor={colors.secondaryText}
        disableFullscreenUI
        style={[styles.input, isFocused && styles.focused, error && styles.invalid]}
        {...inputProps}
      />
      {error && (
        <ThemedText variant="detail" color="danger" role="alert" aria-live="polite">
          {error.message}
        </ThemedText>
      )}
      {!error && hint !== undefined && (
        <ThemedText variant="detail" color="secondaryText">
          {hint}
        </ThemedText>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: { gap: SPACING.xs },
  input: {
    minHeight: SIZE.touchTarget,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    color: colors.text,
    fontSize: TYPOGRAPHY.body.fontSize,
  },
  focused: {
    borderColor: colors.accent,
    outlineColor: colors.accent,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
}));
