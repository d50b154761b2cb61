import { answersSchema, describeAnswer, type Answers } from '@doorproof/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTerms } from '../../hooks';
import { Card } from '../cards';
import { Column } from '../layout';
import { DetailRow } from '../rows';
import { Text } from '../text';

interface AnswersCardProps {
  title?: string;
  answers: Answers;
  fields?: readonly (keyof Answers)[];
  /** The attempt before, so that each changed answer shows what it was. */
  earlier?: Answers;
  children?: ReactNode;
}

const ALL_FIELDS = answersSchema.keyof().options;

/** The answers that were given. Blank ones are left out. */
export function AnswersCard({
  title,
  answers,
  fields = ALL_FIELDS,
  earlier = answers,
  children,
}: AnswersCardProps) {
  const { t } = useTranslation();
  const terms = useTerms();
  const rows = fields
    .map(field => ({
      field,
      now: describeAnswer(answers, field, terms),
      before: describeAnswer(earlier, field, terms),
    }))
    .filter(({ now, before }) => now !== null || before !== null);

  return (
    <Card title={title}>
      {rows.map(({ field, now, before }) => (
        <Column key={field}>
          <DetailRow
            label={terms(`answer.${field}`)}
            value={now ?? t('review.answers.blank')}
          />
          {now !== before && (
            <Text variant="caption" tone="violet">
              {before === null
                ? t('review.answers.added')
                : t('review.answers.changed', { before })}
            </Text>
          )}
        </Column>
      ))}
      {rows.length === 0 && (
        <Text variant="small" tone="muted">
          {t('review.answers.none')}
        </Text>
      )}
      {children}
    </Card>
  );
}
