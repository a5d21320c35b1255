import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme/theme';
import { useThemedStyles } from '../../../theme/ThemeContext';

/** Fills the free space, and centres `renderContent(width)` at the largest width that fits. */
const PreviewArea = ({ aspectRatio, margin = spacing.gutter, renderContent }) => {
  const styles = useThemedStyles(createStyles);
  const [{ width, height }, setLayout] = useState({ width: 0, height: 0 });
  const contentWidth = Math.floor(
    Math.min(width - 2 * margin, (height - 2 * margin) * aspectRatio),
  );

  return (
    <View
      testID="preview-area"
      onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}
      style={styles.area}
    >
      {contentWidth > 0 && renderContent(contentWidth)}
    </View>
  );
};

const createStyles = (colors) =>
  StyleSheet.create({
    area: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      backgroundColor: colors.inset,
    },
  });

export default PreviewArea;
