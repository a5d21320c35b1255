import { StyleSheet, View } from 'react-native';
import { useThemedStyles } from '../theme/ThemeContext';
import Icon from './Icon';

const IconTile = ({ icon, size = 32 }) => {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius: size * 0.3 }]}>
      <Icon name={icon} size={Math.round(size * 0.55)} color="accentText" />
    </View>
  );
};

const createStyles = (colors) =>
  StyleSheet.create({
    tile: {
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 1,
      borderColor: colors.accentBorder,
      backgroundColor: colors.accentTint,
    },
  });

export default IconTile;
