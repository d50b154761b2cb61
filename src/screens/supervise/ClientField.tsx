import type { CaseDetails } from '@doorproof/domain';
import Landmark from 'lucide-react-native/icons/landmark';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Column, Row, TextField } from '../../components';
import { useClientChoices } from '../../hooks';

interface ClientFieldProps {
  control: Control<CaseDetails>;
}

const SUGGESTIONS = 3;

/** Offers the names already in use, since a second spelling would split a client's reports. */
export function ClientField({ control }: ClientFieldProps) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'client' });
  const typed = field.value ?? '';
  const names = useClientChoices().options.map(({ value }) => value);
  const suggested = names.includes(typed)
    ? []
    : names
        .filter(name => name.toLowerCase().includes(typed.trim().toLowerCase()))
        .slice(0, SUGGESTIONS);

  return (
    <Column gap="sm">
      <TextField
        ref={field.ref}
        optional
        icon={Landmark}
        label={t('caseForm.client')}
        value={typed}
        onChange={field.onChange}
        error={fieldState.error?.message}
        autoCapitalize="words"
        autoComplete="off"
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
