import { LIMITS } from '@doorproof/domain';
import { useTranslation } from 'react-i18next';
import { Banner, Column, Text, TextField } from '../../../components';
import { useAttempt } from '../../../components/visits';
import { useField } from '../../../redux';
import { filesOf } from '../../../services';
import { DraftFiles, type FileInputProps } from './DraftFiles';
import type { StepProps } from './step-props';
import { Viewfinder } from './Viewfinder';

export function PhotosStep({ draft, steps }: StepProps) {
  const { t } = useTranslation();
  const { attachments } = useField();
  const { attempt, busy } = useAttempt();
  const photos = filesOf(draft, 'photo');
  const { min, max } = LIMITS.photo;
  const taken = photos.length;

  return (
    <>
      {taken < max ? (
        <Column gap="sm">
          <Viewfinder
            shutterLabel={t('visit.photos.take')}
            busy={busy}
            onShutter={camera =>
              attempt(steps.stayFor(attachments.takePhoto(draft.id, camera)))
            }
          />
          <Text
            aria-live="polite"
            variant="label"
            tone={steps.markOf('photos') === 'error' ? 'red' : 'text'}
            centred
          >
            {taken < min
              ? t('visit.photos.needed', { taken, min })
              : t('visit.photos.taken', { taken, max })}
          </Text>
        </Column>
      ) : (
        <Banner message={t('visit.photos.full', { max })} />
      )}
      {taken === 0 && (
        <Text variant="small" tone="muted" centred>
          {t('visit.photos.hint')}
        </Text>
      )}
      <DraftFiles visitId={draft.id} files={photos} Input={CaptionInput} />
    </>
  );
}

function CaptionInput({ visitId, file, number }: FileInputProps) {
  const { t } = useTranslation();
  const { attachments } = useField();
  return (
    <TextField
      labelHidden
      label={t('visit.photos.caption', { number })}
      placeholder={t('visit.photos.addCaption')}
      maxLength={LIMITS.text.caption}
      value={file.caption ?? ''}
      onChange={caption => attachments.describe(visitId, file.id, { caption })}
    />
  );
}
