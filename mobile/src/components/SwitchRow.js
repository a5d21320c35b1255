import { Pressable, StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { spacing } from '../theme/theme';
import { useTheme } from '../theme/ThemeContext';
import ListRow from './ListRow';

const SwitchRow = ({ icon, label, description, isOn, onChange }) => {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      {/* Enlarges the touch target. Screen readers use the switch itself. */}
      <Pressable
        accessible={false}
        focusable={false}
        onPress={() => onChange(!isOn)}
        style={styles.label}
      >
        <ListRow icon={icon} label={label} description={description} />
      </Pressable>
      <Switch
        accessibilityLabel={label}
        color={colors.accent}
        value={isOn}
        onValueChange={onChange}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.gutter },
  label: { flex: 1 },
});

export default SwitchRow;
