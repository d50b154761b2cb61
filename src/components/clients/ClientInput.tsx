import Landmark from 'lucide-react-native/icons/landmark';
import { useTranslation } from 'react-i18next';
import { useClientChoices } from '../../hooks';
import { Button } from '../buttons';
import { TextField, type TextFieldProps } from '../inputs';
import { Column, Row } from '../layout';

interface ClientInputProps extends Omit<TextFieldProps, 'label'> {
  /** Offered first. */
  likeliest?: string | null;
}

const SUGGESTIONS = 3;

/** Offers the names already in use, since a second spelling would split a client's reports. */
export function ClientInput({ likeliest, ...field }: ClientInputProps) {
  const { t } = useTranslation();
  const known = useClientChoices().map(({ value }) => value);
  const names = [...new Set(likeliest ? [likeliest, ...known] : known)];
  const typed = field.value.trim().toLowerCase();
  const suggested = names.includes(field.value)
    ? []
    : names
        .filter(name => name.toLowerCase().includes(typed))
        .slice(0, SUGGESTIONS);

  return (
    <Column gap="sm">
      <TextField
        optional
        icon={Landmark}
        label={t('field.client')}
        autoCapitalize="words"
        autoComplete="off"
        {...field}
      />
      {suggested.length > 0 && (
        <Row wrap>
          {suggested.map(name => (
            <Button
              key={name}
              compact
              kind="outline"
              label={name}
              onPress={() => field.onChange(name)}
            />
          ))}
        </Row>
      )}
    </Column>
  );
}
