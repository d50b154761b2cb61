import type { VisitType } from '@doorproof/domain';
import Users from 'lucide-react-native/icons/users';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '../../../components';
import { useTerms } from '../../../hooks';
import { NameInput } from './ContactInputs';
import type { BoundAnswer } from './useAnswers';

interface RelationInputProps extends BoundAnswer<string | null> {
  visitType: VisitType;
}

export const SELF = 'Self';

// These are stored as they stand, since the client's report is in English whatever the phone speaks.
const USUAL = {
  residence: [SELF, 'Spouse', 'Parent', 'Child', 'Sibling'],
  office: [SELF, 'Colleague', 'Manager', 'Employee'],
} as const;

/** The usual relations take one tap, and any other is typed. */
export const RelationInput = memo(function Relation({
  visitType,
  ...field
}: RelationInputProps) {
  const { t } = useTranslation();
  const terms = useTerms();
  const usual = USUAL[visitType];
  const [typing, setTyping] = useState(
    field.value !== null && usual.every(relation => relation !== field.value),
  );

  return (
    <>
      <ChoiceChips<string>
        label={field.label}
        error={typing ? undefined : field.error}
        options={[
          ...usual.map(value => ({
            value,
            label: terms(`relation.${value}`),
          })),
          { value: '', label: t('visit.contact.someoneElse') },
        ]}
        value={typing ? '' : field.value}
        onChange={relation => {
          if (relation || !typing) {
            setTyping(!relation);
            field.onChange(relation || null);
          }
        }}
      />
      {typing && (
        <NameInput
          {...field}
          icon={Users}
          label={t('visit.contact.theirRelation')}
        />
      )}
    </>
  );
});
