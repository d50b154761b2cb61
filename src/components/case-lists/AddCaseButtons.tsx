import { useNavigation } from '@react-navigation/native';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { usePlatform, useWide } from '../../hooks';
import { Button } from '../buttons';

/** For the header of a wide screen, or the foot of a narrow one. */
export function AddCaseButtons() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { desk } = usePlatform();
  const wide = useWide();

  return (
    <>
      {desk && (
        <Button
          compact={wide}
          kind="outline"
          icon={FileSpreadsheet}
          label={t('intake.title')}
          onPress={() => navigation.navigate('Import')}
        />
      )}
      <Button
        compact={wide}
        icon={Plus}
        label={t('caseForm.newTitle')}
        onPress={() => navigation.navigate('CaseForm')}
      />
    </>
  );
}
