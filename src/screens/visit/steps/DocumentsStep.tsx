import { DOC_TYPES, LIMITS, MB, type DocType } from '@doorproof/domain';
import Camera from 'lucide-react-native/icons/camera';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FileUp from 'lucide-react-native/icons/file-up';
import Images from 'lucide-react-native/icons/images';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Card,
  ChoiceChips,
  Divider,
  Dropdown,
  LinkButton,
  LoadingState,
  MenuRow,
  Text,
} from '../../../components';
import { useAttempt } from '../../../components/visits';
import { useTerms } from '../../../hooks';
import type { CameraHandle } from '../../../platform';
import { useField } from '../../../redux';
import { DraftFiles } from './DraftFiles';
import type { StepProps } from './step-props';
import { Viewfinder } from './Viewfinder';

export function DocumentsStep({ draft }: StepProps) {
  const { t } = useTranslation();
  const terms = useTerms();
  const { attachments } = useField();
  const [nextType, setNextType] = useState<DocType>('id_proof');
  const documents = draft.record.attachments.filter(
    ({ kind }) => kind === 'document',
  );
  const types = DOC_TYPES.map(value => ({
    value,
    label: terms(`docType.${value}`),
  }));
  const { max, bytes } = LIMITS.document;

  return (
    <>
      <DraftFiles
        visitId={draft.id}
        files={documents}
        renderInput={(document, number) => (
          <Dropdown
            labelHidden
            label={t('visit.documents.typeOf', { number })}
            options={types}
            value={document.docType}
            onChange={docType =>
              attachments.describe(draft.id, document.id, { docType })
            }
          />
        )}
      />
      {documents.length < max ? (
        <>
          <ChoiceChips
            optional
            label={t('visit.documents.type')}
            options={types}
            value={nextType}
            onChange={setNextType}
          />
          {nextType === 'id_proof' && (
            <Banner
              tone="amber"
              icon={EyeOff}
              message={t('visit.documents.maskedAadhaar')}
            />
          )}
          <DocumentSources visitId={draft.id} docType={nextType} />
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

interface DocumentSourcesProps {
  visitId: string;
  docType: DocType;
}

function DocumentSources({ visitId, docType }: DocumentSourcesProps) {
  const { t } = useTranslation();
  const { attachments } = useField();
  const { attempt, busy } = useAttempt();
  const [photographing, setPhotographing] = useState(false);

  const pick = (from: 'images' | 'files') =>
    attempt(attachments.pickDocument(visitId, from, docType));

  async function photograph(camera: CameraHandle) {
    if (
      await attempt(attachments.photographDocument(visitId, camera, docType))
    ) {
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
      </>
    );
  }
  return busy ? (
    <LoadingState message={t('visit.documents.adding')} />
  ) : (
    <Card flush>
      <MenuRow
        icon={Camera}
        label={t('visit.documents.photograph')}
        onPress={() => setPhotographing(true)}
      />
      <Divider />
      <MenuRow
        icon={Images}
        label={t('visit.documents.gallery')}
        onPress={() => pick('images')}
      />
      <Divider />
      <MenuRow
        icon={FileUp}
        label={t('visit.documents.file')}
        onPress={() => pick('files')}
      />
    </Card>
  );
}
