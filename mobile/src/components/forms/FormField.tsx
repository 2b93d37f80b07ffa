import { useEffect } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useErrorText } from '@/i18n';
import { TextField, type TextFieldProps } from '../ui';

const REFUSED = 'refused';

interface Props<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Shown when the value fails its schema, in place of the schema's own message. */
  invalidText?: string;
  /** The server's refusal of the value. It takes the focus, and shows until the value changes. */
  refusal?: unknown;
}

/** A text field in a react-hook-form form. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  invalidText,
  refusal,
  ...rest
}: Props<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const errorText = useErrorText();
  useEffect(() => {
    if (refusal) control.setError(name, { type: REFUSED }, { shouldFocus: true });
  }, [control, name, refusal]);
  const refusalText = refusal ? errorText(refusal) : undefined;
  return (
    <TextField
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error?.type === REFUSED ? refusalText : error && (invalidText ?? error.message)}
      {...rest}
    />
  );
}
