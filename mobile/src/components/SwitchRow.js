import { Switch } from 'react-native-paper';
import { useTheme } from '../theme/ThemeContext';
import ListRow from './ListRow';

const SwitchRow = ({ icon, label, description, isOn, onChange }) => {
  const { colors } = useTheme();
  return (
    <ListRow icon={icon} label={label} description={description}>
      <Switch
        accessibilityLabel={label}
        color={colors.accent}
        value={isOn}
        onValueChange={onChange}
      />
    </ListRow>
  );
};

export default SwitchRow;
