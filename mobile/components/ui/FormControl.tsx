import type { ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldPathValue, type FieldValues } from 'react-hook-form';

interface ControlledProps<Value> {
  value: Value;
  onChange(value: Value): void;
  error: string | undefined;
}

interface FormControlProps<Values extends FieldValues, Name extends FieldPath<Values>, Output> {
  control: Control<Values, unknown, Output>;
  name: Name;
  children(controlledProps: ControlledProps<FieldPathValue<Values, Name>>): ReactNode;
}

/** Binds any input that takes `value`, `onChange` and `error` to a react-hook-form field. */
export function FormControl<Values extends FieldValues, Name extends FieldPath<Values>, Output>({
  control,
  name,
  children,
}: FormControlProps<Values, Name, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return children({ value: field.value, onChange: field.onChange, error: fieldState.error?.message });
}
