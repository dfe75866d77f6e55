import type { ComponentProps, ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/theme-provider';
import { SCREEN_PADDING, SPACING } from '../theme/tokens';

interface ScreenProps extends ViewProps {
  readonly background?: ColorName;
  /** Off by default, because a tab bar or scrolling content normally covers that inset. */
  readonly hasBottomInset?: boolean;
}

export function Screen({
  background = 'background',
  hasBottomInset = false,
  style,
  ...viewProps
}: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const screenStyle = {
    backgroundColor: colors[background],
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: hasBottomInset ? insets.bottom : 0,
  };
  return <View style={[styles.screen, screenStyle, style]} {...viewProps} />;
}

interface ScreenScrollViewProps extends ComponentProps<typeof ScrollView> {
  /** Pass false inside a tab, where the tab bar covers the inset. */
  readonly hasBottomInset?: boolean;
}

export function ScreenScrollView({
  hasBottomInset = true,
  contentContainerStyle,
  ...scrollViewProps
}: ScreenScrollViewProps): ReactElement {
  const insets = useSafeAreaInsets();
  const paddingBottom = SCREEN_PADDING + (hasBottomInset ? insets.bottom : 0);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SCREEN_PADDING },
});
