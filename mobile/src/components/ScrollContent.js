import { useCallback, useEffect, useRef } from 'react';
import { Keyboard, ScrollView, StyleSheet, TextInput } from 'react-native';
import { spacing } from '../theme/theme';

// Leaves room for the field's error message.
const FOCUSED_INPUT_MARGIN = spacing.xxl;

/** Scrolling content that keeps its focused input above the keyboard and the screen's footer. */
const ScrollContent = (scrollViewProps) => {
  const scrollViewRef = useRef(null);

  // iOS does not scroll to a multiline input when the keyboard opens or the input grows.
  const scrollToFocusedInput = useCallback(() => {
    const scrollView = scrollViewRef.current;
    const input = Keyboard.isVisible() && TextInput.State.currentlyFocusedInput();
    if (!input || !scrollView?.contains(input)) {
      return;
    }
    const inputBottom = input.getBoundingClientRect().bottom + FOCUSED_INPUT_MARGIN;
    const hiddenHeight = inputBottom - scrollView.getBoundingClientRect().bottom;
    if (hiddenHeight > 0) {
      scrollView.scrollTo({ y: scrollView.scrollTop + hiddenHeight });
    }
  }, []);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', scrollToFocusedInput);
    return () => subscription.remove();
  }, [scrollToFocusedInput]);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onLayout={scrollToFocusedInput}
      onContentSizeChange={scrollToFocusedInput}
      contentContainerStyle={styles.content}
      {...scrollViewProps}
    />
  );
};

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.gutter },
});

export default ScrollContent;
