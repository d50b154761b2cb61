import { useId } from 'react';
import { setControls, useControls, type Controls } from '../controls';

type NameOf<Value> = {
  [Name in keyof Controls]: Controls[Name] extends Value ? Name : never;
}[keyof Controls];

interface ToggleProps {
  name: NameOf<boolean>;
  label: string;
}

export function Toggle({ name, label }: ToggleProps) {
  return (
    <label className="row">
      {label}
      <input
        type="checkbox"
        checked={useControls()[name]}
        onChange={({ target }) => setControls({ [name]: target.checked })}
      />
    </label>
  );
}

interface ChoiceProps<Name extends NameOf<string>> {
  name: Name;
  label: string;
  options: Partial<Record<Controls[Name], string>>;
}

export function Choice<Name extends NameOf<string>>({
  name,
  label,
  options,
}: ChoiceProps<Name>) {
  const id = useId();
  return (
    <div className="row">
      <label htmlFor={id}>{label}</label>
      <select
        id={id}
        value={useControls()[name]}
        onChange={({ target }) => setControls({ [name]: target.value })}
      >
        {Object.entries<string | undefined>(options).map(([value, text]) => (
          <option key={value} value={value}>
            {text}
          </option>
        ))}
      </select>
    </div>
  );
}
