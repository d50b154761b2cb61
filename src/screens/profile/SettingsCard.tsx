import { useTranslation } from 'react-i18next';
import { Card, ChoiceChips } from '../../components';
import { LANGUAGES } from '../../i18n';
import {
  selectSettings,
  settingsChanged,
  useAppDispatch,
  useAppSelector,
} from '../../redux';

const THEME_CHOICES = ['dark', 'light', 'system'] as const;

export function SettingsCard() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  return (
    <Card>
      <ChoiceChips
        label={t('profile.appearance')}
        options={THEME_CHOICES.map(value => ({
          value,
          label: t(`profile.theme.${value}`),
        }))}
        value={settings.theme}
        onChange={theme => dispatch(settingsChanged({ theme }))}
      />
      <ChoiceChips
        label={t('profile.language')}
        options={[
          ...Object.entries(LANGUAGES).map(([value, { language }]) => ({
            value,
            label: language.name,
          })),
          { value: null, label: t('profile.deviceLanguage') },
        ]}
        value={settings.language}
        onChange={language => dispatch(settingsChanged({ language }))}
      />
    </Card>
  );
}
