import {
  CONTACT_FIELDS,
  contactSchema,
  type ContactField,
} from '@doorproof/domain';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Building from 'lucide-react-native/icons/building';
import Eraser from 'lucide-react-native/icons/eraser';
import IdCard from 'lucide-react-native/icons/id-card';
import Plus from 'lucide-react-native/icons/plus';
import User from 'lucide-react-native/icons/user';
import { Fragment, memo, useCallback, useReducer, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkButton, Text } from '../../../components';
import { useConfirm } from '../../../hooks';
import { useField } from '../../../redux';
import {
  NameInput,
  OwnershipInput,
  YearsInput,
  YesNoInput,
} from './ContactInputs';
import { RelationInput, SELF } from './RelationInput';
import type { StepProps } from './step-props';
import { useAnswers } from './useAnswers';

export function ContactStep({ draft, steps }: StepProps) {
  const { t } = useTranslation();
  const [timesCleared, countClearing] = useReducer(times => times + 1, 0);
  return (
    <>
      <Text variant="small" tone="muted">
        {t('visit.contact.hint')}
      </Text>
      <ContactQuestions key={timesCleared} draft={draft} steps={steps} />
      {CONTACT_FIELDS.some(field => draft.record[field] !== null) && (
        <ClearAnswers visitId={draft.id} onCleared={countClearing} />
      )}
    </>
  );
}

interface ClearAnswersProps {
  visitId: string;
  onCleared: () => void;
}

const ClearAnswers = memo(function Clear({
  visitId,
  onCleared,
}: ClearAnswersProps) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { drafts } = useField();

  async function clear() {
    const agreed = await confirm({
      icon: Eraser,
      title: t('visit.contact.clearTitle'),
      message: t('visit.contact.clearMessage'),
      confirmLabel: t('visit.contact.clearConfirm'),
      danger: true,
    });
    if (agreed) {
      drafts.edit(visitId, contactSchema.parse({}));
      onCleared();
    }
  }

  return (
    <LinkButton
      icon={Eraser}
      tone="muted"
      label={t('visit.contact.clear')}
      onPress={clear}
    />
  );
});

function ContactQuestions({ draft, steps }: StepProps) {
  const { t } = useTranslation();
  const { drafts } = useField();
  const answer = useAnswers({ draft, steps });
  const { record } = draft;
  const { visitType, customerName } = draft.case;
  const atOffice = visitType === 'office';
  const [askedNeighbour, askNeighbour] = useReducer(
    () => true,
    record.neighbourName !== null || record.neighbourConfirmed !== null,
  );

  // Self fills in the customer's name, and another relation takes it out again.
  const nameIsTyped =
    record.personMet !== null &&
    !(record.relation === SELF && record.personMet === customerName);
  const chooseRelation = useCallback(
    (relation: string | null) => {
      const personMet = relation === SELF ? customerName : null;
      drafts.edit(
        draft.id,
        nameIsTyped ? { relation } : { relation, personMet },
      );
    },
    [drafts, draft.id, customerName, nameIsTyped],
  );

  const inputs: Record<ContactField, ReactNode> = {
    relation: (
      <RelationInput
        {...answer('relation')}
        visitType={visitType}
        onChange={chooseRelation}
      />
    ),
    personMet: <NameInput {...answer('personMet')} icon={User} />,
    phoneConfirmed: <YesNoInput {...answer('phoneConfirmed')} />,
    ownership: <OwnershipInput {...answer('ownership')} />,
    yearsAtAddress: <YearsInput {...answer('yearsAtAddress')} />,
    businessName: atOffice && (
      <NameInput {...answer('businessName')} icon={Building} />
    ),
    businessNature: atOffice && (
      <NameInput {...answer('businessNature')} icon={Briefcase} />
    ),
    designation: atOffice && (
      <NameInput {...answer('designation')} icon={IdCard} optional />
    ),
    neighbourName: askedNeighbour && (
      <NameInput {...answer('neighbourName')} icon={User} optional />
    ),
    neighbourConfirmed: askedNeighbour && (
      <YesNoInput {...answer('neighbourConfirmed')} />
    ),
  };

  return (
    <>
      {Object.entries(inputs).map(([field, input]) => (
        <Fragment key={field}>{input}</Fragment>
      ))}
      {!askedNeighbour && (
        <LinkButton
          icon={Plus}
          label={t('visit.contact.addNeighbour')}
          onPress={askNeighbour}
        />
      )}
    </>
  );
}
