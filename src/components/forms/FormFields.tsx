import {
  useController,
  type Control,
  type FieldValues,
  type Path,
} from 'react-hook-form';
import {
  ChoiceChips,
  DateField,
  Dropdown,
  TextField,
  type ChoiceProps,
  type DateFieldProps,
  type DropdownProps,
  type TextFieldProps,
} from '../inputs';

/** An input's props, with its value and error taken from a form. */
type Bound<Props, Values extends FieldValues, Output> = Omit<
  Props,
  'value' | 'onChange' | 'error'
> & {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
};

export function FormText<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<TextFieldProps, Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      ref={field.ref}
      {...props}
      value={field.value ?? ''}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

export function FormChoice<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<ChoiceProps<unknown>, Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <ChoiceChips
      {...props}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

export function FormDropdown<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<DropdownProps<unknown>, Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Dropdown
      ref={field.ref}
      {...props}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

export function FormDate<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<DateFieldProps, Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateField
      {...props}
      value={field.value ?? ''}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
