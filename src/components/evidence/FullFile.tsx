import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import FileX from 'lucide-react-native/icons/file-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../hooks';
import {
  useEvidenceBytes,
  useEvidenceUri,
  type EvidenceSource,
} from '../../redux';
import { EmptyState, Loaded } from '../states';
import type { EvidenceFile } from './evidence-file';
import { ZoomablePicture } from './ZoomablePicture';

interface FullFileProps {
  file: EvidenceFile;
  label: string;
}

interface ArrivedProps {
  source: EvidenceSource;
  label: string;
}

/** A picture or a PDF at its full size, filling its parent. */
export function FullFile({ file: { source, mime }, label }: FullFileProps) {
  const { t } = useTranslation();
  if (source === null) {
    return (
      <EmptyState
        icon={CloudUpload}
        tone="amber"
        title={t('review.file.awaited.title')}
        message={t('review.file.awaited.message')}
      />
    );
  }
  const Arrived = mime === 'application/pdf' ? FullPdf : FullPicture;
  return <Arrived source={source} label={label} />;
}

function FullPicture({ source, label }: ArrivedProps) {
  return (
    <Loaded query={useEvidenceUri(source)}>
      {uri => <ZoomablePicture uri={uri} label={label} />}
    </Loaded>
  );
}

function FullPdf({ source, label }: ArrivedProps) {
  const { t } = useTranslation();
  const { PdfView } = usePlatform();
  const query = useEvidenceBytes(source);
  const [unreadable, setUnreadable] = useState(false);

  return unreadable ? (
    <EmptyState
      icon={FileX}
      tone="red"
      title={t('review.file.unreadable.title')}
      message={t('review.file.unreadable.message')}
    />
  ) : (
    <Loaded query={query}>
      {bytes => (
        <PdfView
          label={label}
          bytes={bytes}
          onError={() => setUnreadable(true)}
        />
      )}
    </Loaded>
  );
}
