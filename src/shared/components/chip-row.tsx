import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SCREEN_PADDING, SPACING } from '../theme/tokens';

/** Scrolls sideways instead of wrapping, which leaves more room above the keyboard. */
export function ChipRow({ children }: { readonly children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -SCREEN_PADDING },
  content: { gap: SPACING.sm, paddingHorizontal: SCREEN_PADDING },
});
