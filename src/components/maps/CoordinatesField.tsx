import { describePoint, type Point } from '@doorproof/domain';
import Crosshair from 'lucide-react-native/icons/crosshair';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { parseCoordinates } from '../../services/maps/parse-coordinates';
import { TextField } from '../inputs';

interface CoordinatesFieldProps {
  point: Point | null;
  onChange: (point: Point) => void;
}

const LONGEST_LINK = 2000;

/** Shows the pin's coordinates, and moves the pin to any that are typed or pasted. */
export function CoordinatesField({ point, onChange }: CoordinatesFieldProps) {
  const { t } = useTranslation();
  const written = point ? describePoint(point) : '';
  // What was typed stays only until the pin is moved some other way.
  const [entry, setEntry] = useState<{
    text: string;
    pinAt: string;
    left?: boolean;
  }>();
  const typed = entry?.pinAt === written ? entry : undefined;

  function type(text: string) {
    const parsed = parseCoordinates(text);
    setEntry({ text, pinAt: parsed ? describePoint(parsed) : written });
    if (parsed) onChange(parsed);
  }

  function leave() {
    const isUnreadable = typed?.text.trim() && !parseCoordinates(typed.text);
    setEntry(typed && isUnreadable ? { ...typed, left: true } : undefined);
  }

  return (
    <TextField
      icon={Crosshair}
      label={t('field.coordinates')}
      hint={t('map.pin.coordinatesHint')}
      placeholder={t('map.pin.coordinatesPlaceholder')}
      error={typed?.left ? t('map.pin.unreadable') : undefined}
      value={typed?.text ?? written}
      maxLength={LONGEST_LINK}
      autoCapitalize="none"
      autoCorrect={false}
      selectTextOnFocus
      onChange={type}
      onBlur={leave}
    />
  );
}
