import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { LIMITS } from '@doorproof/domain';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../buttons';
import { TextField, type TextFieldProps } from './TextField';

export function SearchField(props: TextFieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      role="searchbox"
      icon={Search}
      labelHidden
      placeholder={props.label}
      maxLength={LIMITS.text.name}
      enterKeyHint="search"
      autoComplete="off"
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        props.value !== '' && (
          <IconButton
            icon={X}
            tone="muted"
            label={t('common.clearSearch')}
            onPress={() => props.onChange('')}
          />
        )
      }
      {...props}
    />
  );
}
