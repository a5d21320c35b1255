import { measureText } from '@buzzerlog/common/text';
import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { fonts, radii, sizes, spacing } from '../theme/theme';
import { useTheme, useThemedStyles } from '../theme/ThemeContext';
import AppText from './AppText';
import { useAnnouncement } from './useAnnouncement';

/**
 * `lengthLimit` shows a counter and does not restrict typing: on iOS, `maxLength` blocks the last
 * Hangul syllable while it is being composed.
 */
const TextField = ({ label, value, errorMessage, lengthLimit, trailingAction, ...inputProps }) => {
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);
  const length = measureText(value);
  const hasCounter = lengthLimit !== undefined && length > 0;
  useAnnouncement(errorMessage);

  return (
    <View style={styles.field}>
      <View style={[styles.box, isFocused && styles.focused, errorMessage && styles.invalid]}>
        <TextInput
          aria-label={label}
          value={value}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.accentText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, inputProps.multiline && styles.multiline]}
          {...inputProps}
        />
        {hasCounter && (
          <AppText
            variant="caption"
            color={length > lengthLimit ? 'error' : 'textSecondary'}
            style={styles.counter}
          >
            {`${length}/${lengthLimit}`}
          </AppText>
        )}
        {trailingAction}
      </View>
      {errorMessage && (
        <AppText role="alert" aria-live="polite" variant="caption" color="error">
          {errorMessage}
        </AppText>
      )}
    </View>
  );
};

const createStyles = (colors) =>
  StyleSheet.create({
    field: { gap: spacing.xs },
    box: {
      minHeight: sizes.control,
      flexDirection: 'row',
      alignItems: 'center',
      borderRadius: radii.button,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.inset,
    },
    focused: { borderColor: colors.accentText },
    invalid: { borderColor: colors.error },
    input: {
      flex: 1,
      minWidth: 0,
      alignSelf: 'stretch',
      paddingHorizontal: spacing.gutter,
      borderRadius: radii.button,
      fontFamily: fonts.regular,
      fontSize: 15,
      color: colors.text,
    },
    multiline: {
      minHeight: 96,
      paddingTop: spacing.md,
      paddingBottom: spacing.md,
      textAlignVertical: 'top',
    },
    counter: { paddingHorizontal: spacing.sm },
  });

export default TextField;
