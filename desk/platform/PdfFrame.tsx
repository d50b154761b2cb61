import { useEffect, useState } from 'react';
import type { PdfViewProps } from '../../src/platform';

export function PdfFrame({ label, bytes }: PdfViewProps) {
  const [url, setUrl] = useState<string>();

  useEffect(() => {
    const created = URL.createObjectURL(
      new Blob([bytes.slice()], { type: 'application/pdf' }),
    );
    setUrl(created);
    return () => URL.revokeObjectURL(created);
  }, [bytes]);

  return url ? (
    <iframe key={url} className="fill" title={label} src={url} />
  ) : null;
}
