import { LIMITS, textLength, type PlaceMatch } from '@doorproof/domain';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { TextField } from '../inputs';
import { Column } from '../layout';
import { AddressSuggestions } from './AddressSuggestions';
import { PinField, type PlacedPin } from './PinField';

interface AddressFieldProps {
  ref?: Ref<TextInput>;
  address: string;
  onAddressChange: (address: string) => void;
  pin: PlacedPin | null;
  onPinChange: (pin: PlacedPin) => void;
  addressError?: string;
  pinError?: string;
}

const SHORTEST_LOOKUP = 3;

const wordsOf = (text: string): string[] =>
  text.toLowerCase().match(/[^\s,.]+/g) ?? [];

/** Whether the label says all that was typed. Only a last word that is no number may be unfinished. */
function completes(label: string, typed: string): boolean {
  const known = wordsOf(label);
  return wordsOf(typed).every((word, index, words) =>
    index === words.length - 1 && !/\d/.test(word)
      ? known.some(other => other.startsWith(word))
      : known.includes(word),
  );
}

/**
 * A written address and its pin. Typing never places the pin: the supervisor chooses a match
 * that names its precision, so an approximate one can't be saved unseen.
 */
export function AddressField({
  ref,
  address,
  onAddressChange,
  pin,
  onPinChange,
  addressError,
  pinError,
}: AddressFieldProps) {
  const { t } = useTranslation();
  const [edited, setEdited] = useState(false);
  const length = textLength(address);
  const isSuggesting =
    (edited || !pin) &&
    length >= SHORTEST_LOOKUP &&
    length <= LIMITS.text.address;

  function place(placed: PlacedPin) {
    setEdited(false);
    onPinChange(placed);
  }

  function pick({ label, ...match }: PlaceMatch) {
    if (completes(label, address)) {
      onAddressChange(label);
    }
    place(match);
  }

  return (
    <Column gap="sm">
      <TextField
        ref={ref}
        icon={MapPin}
        label={t('field.address')}
        placeholder={t('map.address.placeholder')}
        value={address}
        error={addressError}
        autoComplete="off"
        autoCorrect={false}
        hint={edited && pin ? t('map.address.pinStays') : undefined}
        onChange={text => {
          setEdited(true);
          onAddressChange(text);
        }}
      />
      {isSuggesting && (
        <AddressSuggestions address={address.trim()} onPick={pick} />
      )}
      <PinField pin={pin} onPinChange={place} error={pinError} />
    </Column>
  );
}
