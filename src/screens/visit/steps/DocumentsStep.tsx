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

const { max, bytes } = LIMITS.document;

export function DocumentsStep({ draft }: StepProps) {
  const { t } = useTranslation();
  const terms = useTerms();
  const { attachments } = useField();
  const { attempt, busy } = useAttempt();
  const [nextType, setNextType] = useState<DocType>('id_proof');
  const [photographing, setPhotographing] = useState(false);
  const documents = draft.record.attachments.filter(
    ({ kind }) => kind === 'document',
  );
  const types = DOC_TYPES.map(value => ({
    value,
    label: terms(`docType.${value}`),
  }));
  const reminder = nextType === 'id_proof' && (
    <Banner
      tone="amber"
      icon={EyeOff}
      message={t('visit.documents.maskedAadhaar')}
    />
  );

  async function photograph(camera: CameraHandle) {
    if (
      await attempt(attachments.photographDocument(draft.id, camera, nextType))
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
        {reminder}
      </>
    );
  }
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
            label={t('visit.documents.add')}
            options={types}
            value={nextType}
            onChange={setNextType}
          />
          {reminder}
          <DocumentSources
            busy={busy}
            onPhotograph={() => setPhotographing(true)}
            onPick={from =>
              attempt(attachments.pickDocument(draft.id, from, nextType))
            }
          />
        </>
      ) : (
        <Banner message={t('visit.documents.full', { max })} />
      )}
    </>
  );
}

interface DocumentSourcesProps {
  busy: boolean;
  onPhotograph: () => void;
  onPick: (from: 'images' | 'files') => unknown;
}

function DocumentSources({ busy, onPhotograph, onPick }: DocumentSourcesProps) {
  const { t } = useTranslation();
  if (busy) {
    return <LoadingState message={t('visit.documents.adding')} />;
  }
  return (
    <>
      <Card flush>
        <MenuRow
          icon={Camera}
          label={t('visit.documents.photograph')}
          onPress={onPhotograph}
        />
        <Divider />
        <MenuRow
          icon={Images}
          label={t('visit.documents.gallery')}
          onPress={() => onPick('images')}
        />
        <Divider />
        <MenuRow
          icon={FileUp}
          label={t('common.chooseFile')}
          onPress={() => onPick('files')}
        />
      </Card>
      <Text variant="small" tone="muted">
        {t('visit.documents.hint', { max, megabytes: bytes / MB })}
      </Text>
    </>
  );
}
