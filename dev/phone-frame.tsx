import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

const MAX_PHONE_WIDTH = 500;

/** Fills a phone-sized window, and draws a phone-sized frame in a wider one. */
export function PhoneFrame({ children }: { readonly children: ReactNode }): ReactElement {
  const isFramed = useWindowDimensions().width > MAX_PHONE_WIDTH;
  return (
    <View style={[styles.fill, isFramed && styles.backdrop]}>
      <View style={[styles.fill, isFramed && styles.frame]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  backdrop: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: 16,
    backgroundColor: '#A9AAA2',
  },
  frame: {
    width: 390,
    maxHeight: 844,
    borderRadius: 24,
    boxShadow: '0 0 0 6px #1D2420, 0 16px 48px rgba(0, 0, 0, 0.35)',
  },
});
