import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import AppText from '../../../components/AppText';
import { radii, spacing } from '../../../theme/theme';
import { useThemedStyles } from '../../../theme/ThemeContext';
import { CODE_LENGTH, extractCode } from '../signInCode';

/** Six digit boxes under one text input, so that autofill and paste fill them all. */
const CodeInput = ({ label, code, isInvalid, onChange }) => {
  const styles = useThemedStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              isInvalid && styles.invalid,
              isFocused && index === code.length && styles.active,
            ]}
          >
            <AppText variant="number" maxFontSizeMultiplier={1.3}>
              {code[index]}
            </AppText>
          </View>
        ))}
      </View>
      <TextInput
        autoFocus
        aria-label={label}
        autoComplete="one-time-code"
        inputMode="numeric"
        value={code}
        onChangeText={(text) => onChange(extractCode(text))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
};

const createStyles = (colors) =>
  StyleSheet.create({
    boxes: { flexDirection: 'row', gap: spacing.sm },
    box: {
      flex: 1,
      minHeight: 56,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.button,
      borderWidth: 1,
      borderColor: colors.neutral,
      backgroundColor: colors.inset,
    },
    invalid: { borderColor: colors.error },
    active: { borderWidth: 2, borderColor: colors.accentText },
    // iOS sends no touches to a view whose opacity is 0.01 or less.
    input: { opacity: 0.02, color: colors.inset },
  });

export default CodeInput;
