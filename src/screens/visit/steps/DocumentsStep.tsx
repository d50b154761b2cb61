import { DOC_TYPES, LIMITS, MB, type DocType } from '@doorproof/domain';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  ChoiceChips,
  Dropdown,
  LinkButton,
  LoadingState,
  Text,
} from '../../../components';
import { useAttempt } from '../../../components/visits';
import { useTerms } from '../../../hooks';
import type { CameraHandle } from '../../../platform';
import { useField } from '../../../redux';
import { filesOf, type Mishap } from '../../../services';
import { DocumentSources } from './DocumentSources';
import { DraftFiles, type FileInputProps } from './DraftFiles';
import type { StepProps } from './step-props';
import { Viewfinder } from './Viewfinder';

const { max, bytes } = LIMITS.document;

function useDocTypes() {
  const terms = useTerms();
  return DOC_TYPES.map(value => ({ value, label: terms(`docType.${value}`) }));
}

export function DocumentsStep({ draft, steps }: StepProps) {
  const { t } = useTranslation();
  const { attachments } = useField();
  const { attempt, busy } = useAttempt();
  const [nextType, setNextType] = useState<DocType>('id_proof');
  const [photographing, setPhotographing] = useState(false);
  const documents = filesOf(draft, 'document');
  const types = useDocTypes();
  const reminder = nextType === 'id_proof' && (
    <Banner
      tone="amber"
      icon={EyeOff}
      message={t('visit.documents.maskedAadhaar')}
    />
  );

  const add = (file: Promise<Mishap | null>) => attempt(steps.stayFor(file));

  async function photograph(camera: CameraHandle) {
    if (await add(attachments.photographDocument(draft.id, camera, nextType))) {
      setPhotographing(false);
    }
  }

  if (photographing) {
    return (
      <>
        <Viewfinder
          shutterLabel={t('visit.documents.take')}
          busy={busy}
          onShutter={photograph}
        />
        <LinkButton
          centred
          label={t('common.cancel')}
          onPress={() => setPhotographing(false)}
        />
        {reminder}
      </>
    );
  }
  return (
    <>
      <DraftFiles visitId={draft.id} files={documents} Input={TypeInput} />
      {documents.length < max ? (
        <>
          <ChoiceChips
            optional
            label={t('visit.documents.add')}
            options={types}
            value={nextType}
            onChange={setNextType}
          />
          {reminder}
          {busy ? (
            <LoadingState message={t('visit.documents.adding')} />
          ) : (
            <DocumentSources
              onPhotograph={() => setPhotographing(true)}
              onPick={from =>
                add(attachments.pickDocument(draft.id, from, nextType))
              }
            />
          )}
          <Text variant="small" tone="muted">
            {t('visit.documents.hint', { max, megabytes: bytes / MB })}
          </Text>
        </>
      ) : (
        <Banner message={t('visit.documents.full', { max })} />
      )}
    </>
  );
}

function TypeInput({ visitId, file, number }: FileInputProps) {
  const { t } = useTranslation();
  const { attachments } = useField();
  const types = useDocTypes();
  return (
    <Dropdown
      labelHidden
      label={t('visit.documents.typeOf', { number })}
      options={types}
      value={file.docType}
      onChange={docType => attachments.describe(visitId, file.id, { docType })}
    />
  );
}
