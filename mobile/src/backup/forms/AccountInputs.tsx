import { useState, type ReactElement } from 'react';
import type { FieldPath, FieldValues } from 'react-hook-form';
import { StyleSheet, View, type TextInputProps } from 'react-native';
import { FormInput } from '../../components/FormInput';
import { Icon } from '../../components/Icon';
import { ThemedText } from '../../components/ThemedText';
import { TouchTarget } from '../../components/TouchTarget';
import { SPACING } from '../../theme/tokens';
import { MIN_PASSWORD_LENGTH } from './fieldSchemas';
import type { ServerForm } from './useServerForm';

interface FieldProps<Values extends FieldValues> {
  form: ServerForm<Values>;
  name: FieldPath<Values>;
  /** The field to which the return key moves. Without it, the key submits the form. */
  nextName?: FieldPath<Values>;
}

/** An input whose text the keyboard must not correct or capitalise. */
export function VerbatimInput<Values extends FieldValues>({
  form,
  nextName,
  ...inputProps
}: FieldProps<Values> & TextInputProps & { label: string; hint?: string }): ReactElement {
  return (
    <FormInput
      control={form.control}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint={nextName ? 'next' : 'done'}
      submitBehavior={nextName ? 'submit' : 'blurAndSubmit'}
      onSubmitEditing={() => (nextName ? form.setFocus(nextName) : form.submitForm())}
      {...inputProps}
    />
  );
}

/** Password managers pair a password with the `username` field, not with an `email` field. */
export function EmailInput<Values extends FieldValues>(props: FieldProps<Values>): ReactElement {
  return <VerbatimInput {...props} label="Email" inputMode="email" autoComplete="username" />;
}

export function CodeInput<Values extends FieldValues>(props: FieldProps<Values>): ReactElement {
  return <VerbatimInput {...props} label="Code" inputMode="numeric" autoComplete="one-time-code" />;
}

export function PasswordInput<Values extends FieldValues>({
  isNew = false,
  ...props
}: FieldProps<Values> & { label: string; isNew?: boolean }): ReactElement {
  const [isShown, setIsShown] = useState(false);
  return (
    <View>
      <VerbatimInput
        {...props}
        hint={isNew ? `At least ${MIN_PASSWORD_LENGTH} characters.` : undefined}
        secureTextEntry={!isShown}
        autoComplete={isNew ? 'new-password' : 'current-password'}
      />
      <TouchTarget
        role="checkbox"
        aria-checked={isShown}
        onPress={() => setIsShown(!isShown)}
        style={styles.toggle}
      >
        <Icon name={isShown ? 'checkbox-outline' : 'square-outline'} size={20} color="accent" />
        <ThemedText variant="detail" style={styles.toggleLabel}>
          Show {props.label.toLowerCase()}
        </ThemedText>
      </TouchTarget>
    </View>
  );
}

const styles = StyleSheet.create({
  toggle: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    gap: SPACING.sm,
    // The touch target's own height already separates it from the next control.
    marginBottom: -SPACING.md,
  },
  toggleLabel: { flexShrink: 1 },
});
