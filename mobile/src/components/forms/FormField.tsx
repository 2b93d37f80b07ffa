import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from '../ui';

interface Props<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Shown when the value fails its schema, in place of the schema's own message. */
  invalidText?: string;
}

/** A text field in a react-hook-form form. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  invalidText,
  ...rest
}: Props<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error && (invalidText ?? error.message)}
      {...rest}
    />
  );
}
