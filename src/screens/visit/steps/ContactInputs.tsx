import { LIMITS, OWNERSHIPS, type Answers } from '@doorproof/domain';
import type { LucideIcon } from 'lucide-react-native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { memo, useState } from 'react';
import { ChoiceChips, TextField } from '../../../components';
import { useTerms } from '../../../hooks';
import type { BoundAnswer } from './useAnswers';

interface NameInputProps extends BoundAnswer<string | null> {
  icon: LucideIcon;
  optional?: boolean;
}

export const NameInput = memo(function Name({
  value,
  onChange,
  ...field
}: NameInputProps) {
  return (
    <TextField
      {...field}
      value={value ?? ''}
      onChange={text => onChange(text || null)}
      maxLength={LIMITS.text.name}
      autoCapitalize="words"
      autoComplete="off"
      autoCorrect={false}
    />
  );
});

export const YesNoInput = memo(function YesNo(
  field: BoundAnswer<boolean | null>,
) {
  const terms = useTerms();
  const options = [
    { value: true, label: terms('choice.yes') },
    { value: false, label: terms('choice.no') },
  ];
  return <ChoiceChips {...field} options={options} />;
});

export const OwnershipInput = memo(function Ownership(
  field: BoundAnswer<Answers['ownership']>,
) {
  const terms = useTerms();
  const options = OWNERSHIPS.map(value => ({
    value,
    label: terms(`ownership.${value}`),
  }));
  return <ChoiceChips {...field} options={options} />;
});

// Some keypads offer a comma for the decimal point.
const YEARS_SO_FAR = /^\d{0,4}([.,]\d{0,2})?$/;

export const YearsInput = memo(function Years({
  value,
  onChange,
  ...field
}: BoundAnswer<number | null>) {
  // The draft holds a number, which can't keep the point of a half-typed "2.".
  const [typed, setTyped] = useState(String(value ?? ''));

  function type(text: string) {
    if (YEARS_SO_FAR.test(text)) {
      setTyped(text);
      onChange(/\d/.test(text) ? Number(text.replace(',', '.')) : null);
    }
  }

  return (
    <TextField
      {...field}
      icon={CalendarClock}
      inputMode="decimal"
      value={typed}
      onChange={type}
    />
  );
});
