import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import ChoiceChips from '../../../components/ChoiceChips';
import ListGroup from '../../../components/ListGroup';
import ListRow from '../../../components/ListRow';
import { useWriteDispatch } from '../../../store/useWriteDispatch';
import { spacing } from '../../../theme/theme';
import { LANGUAGES, THEME_MODES } from '../settingsShape';
import { selectSettings, updateSettings } from '../settingsSlice';

// Each language is named in itself, so that its speakers can find it.
const LANGUAGE_NAMES = { ko: '한국어', en: 'English' };

const DisplaySettings = () => {
  const { t } = useTranslation();
  const dispatchWrite = useWriteDispatch();
  const settings = useSelector(selectSettings);
  const rows = [
    {
      field: 'language',
      icon: 'translate',
      label: t('settings.language'),
      options: LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
    },
    {
      field: 'themeMode',
      icon: 'theme-light-dark',
      label: t('settings.theme'),
      options: THEME_MODES.map((value) => ({ value, label: t(`settings.themeMode.${value}`) })),
    },
  ];

  return (
    <ListGroup title={t('settings.display')}>
      {rows.map(({ field, icon, label, options }) => (
        <View key={field}>
          <ListRow icon={icon} label={label} />
          <View style={styles.choices}>
            <ChoiceChips
              label={label}
              options={options}
              value={settings[field]}
              onChange={(value) => dispatchWrite(updateSettings({ [field]: value }))}
            />
          </View>
        </View>
      ))}
    </ListGroup>
  );
};

const styles = StyleSheet.create({
  choices: { marginTop: -spacing.xs, paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
});

export default DisplaySettings;
