import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Icon from '../../../components/Icon';
import IconButton from '../../../components/IconButton';
import TextField from '../../../components/TextField';
import { spacing } from '../../../theme/theme';

const RecordSearchField = ({ query, onChange }) => {
  const { t } = useTranslation();
  const trailingAction =
    query === '' ? (
      <View style={styles.icon}>
        <Icon name="magnify" color="textSecondary" />
      </View>
    ) : (
      <IconButton
        icon="close-circle"
        color="textSecondary"
        label={t('records.clearSearch')}
        onPress={() => onChange('')}
      />
    );

  return (
    <View style={styles.container}>
      <TextField
        label={t('records.search')}
        placeholder={t('records.searchPlaceholder')}
        value={query}
        autoCorrect={false}
        returnKeyType="search"
        onChangeText={onChange}
        trailingAction={trailingAction}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xs },
  icon: { paddingRight: spacing.md },
});

export default RecordSearchField;
