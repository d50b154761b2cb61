import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import {
  useConfirm,
  useFailureText,
  useRefusedFields,
  useTerms,
} from '../../hooks';
import { useField, type OutboxItem } from '../../redux';
import type { VisitFault } from '../../services';
import { isRefusal } from '../../services/api/failure';
import { Button } from '../buttons';
import { Banner } from '../feedback';
import { Row } from '../layout';
import { Text } from '../text';
import { isAnswerField } from './answer-field';
import { useAttempt } from './useAttempt';

interface DeliveryFaultProps {
  item: OutboxItem;
  fault: VisitFault;
}

export function DeliveryFault({
  item: { visit, remedy },
  fault,
}: DeliveryFaultProps) {
  const { t } = useTranslation();
  const terms = useTerms();
  const navigation = useNavigation();
  const failureText = useFailureText();
  const refusedFields = useRefusedFields();
  const confirm = useConfirm();
  const { drafts, outbox } = useField();
  const { attempt } = useAttempt();
  const unreadable = fault.kind === 'unreadable_file';
  const fields = unreadable ? {} : refusedFields(fault);

  function explain() {
    if (unreadable) {
      return t('sync.fault.unreadableFile');
    }
    return isRefusal(fault, 404)
      ? t('sync.fault.unknownCase')
      : failureText(fault);
  }

  async function correct() {
    if (await attempt(drafts.correct(visit.id))) {
      navigation.navigate('Visit', { caseId: visit.case.id });
    }
  }

  async function discard() {
    const agreed = await confirm({
      icon: Trash,
      title: t('sync.fault.discardTitle'),
      message: t('sync.fault.discardMessage'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('visit.discard.keep'),
      danger: true,
    });
    if (agreed) {
      await attempt(drafts.discard(visit.id));
    }
  }

  return (
    <>
      <Banner tone="red" title={t('sync.fault.title')} message={explain()}>
        {Object.entries(fields).map(([field, message]) => (
          <Text key={field} variant="small">
            {isAnswerField(field)
              ? t('sync.fault.field', {
                  field: terms(`answer.${field}`),
                  message,
                })
              : message}
          </Text>
        ))}
      </Banner>
      <Row wrap>
        <Button
          compact
          grow
          kind="outline"
          label={t('sync.fault.retry')}
          onPress={() => outbox.retry(visit.id)}
        />
        {remedy === 'correct' && (
          <Button
            compact
            grow
            label={t(unreadable ? 'sync.fault.replace' : 'sync.fault.correct')}
            onPress={correct}
          />
        )}
        {remedy === 'discard' && (
          <Button
            compact
            grow
            kind="danger"
            label={t('sync.fault.discard')}
            onPress={discard}
          />
        )}
      </Row>
    </>
  );
}
