import { isApproximate } from '@doorproof/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { MapPin } from '../../../components/maps';
import { DotMap } from '../DotMap';
import type { Entry } from '../entries';

interface EntryMapProps {
  entries: readonly Entry[];
  fitKey?: string;
  onOpen: (key: string) => unknown;
}

export function EntryMap({ entries, fitKey, onOpen }: EntryMapProps) {
  const { t } = useTranslation();
  const pins = useMemo(
    () =>
      entries.flatMap(({ key, row, pin }): MapPin[] => {
        if (!pin) return [];
        const tone = isApproximate(pin.precision) ? 'amber' : 'green';
        return [{ ...pin, id: key, label: row.case.customerName ?? '', tone }];
      }),
    [entries],
  );
  return (
    <DotMap
      label={t('intake.rows.map')}
      pins={pins}
      fitKey={fitKey}
      onPinPress={onOpen}
    />
  );
}
