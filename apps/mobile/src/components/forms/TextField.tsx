import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import type { TextInputProps } from 'react-native';

import { Field } from './Field';
import { Input } from './Input';

interface TextFieldProps<Values extends FieldValues, Output> extends TextInputProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
  /** Fills the placeholders of the error's text. */
  errorValues?: Record<string, string>;
}

/** For a number, pass `inputMode="decimal"` and validate with `numberTextSchema`. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  errorValues,
  ...inputProps
}: TextFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <Field label={label} hint={hint} error={fieldState.error} errorValues={errorValues}>
      <Input
        ref={ref}
        aria-label={label}
        isInvalid={fieldState.invalid}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        // The number pads of iOS have no return key, and this adds a Done button above them.
        enterKeyHint="done"
        {...inputProps}
      />
    </Field>
  );
}
