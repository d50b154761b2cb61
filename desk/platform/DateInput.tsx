import type { DatePickerProps } from '../../src/platform';

const SCHEMES = {
  dark: { colorScheme: 'dark' },
  light: { colorScheme: 'light' },
};

export function DateInput({
  label,
  dark,
  onChange,
  children,
  ...range
}: DatePickerProps) {
  return (
    <div className="date-picker">
      <div aria-hidden>{children}</div>
      <input
        {...range}
        type="date"
        className="fill"
        aria-label={label}
        style={dark ? SCHEMES.dark : SCHEMES.light}
        onClick={event => event.currentTarget.showPicker()}
        onChange={({ target }) => target.value && onChange(target.value)}
      />
    </div>
  );
}
