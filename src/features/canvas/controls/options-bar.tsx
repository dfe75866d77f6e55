import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { FloatingToolbar } from '@/shared/components/floating-toolbar';
import { createThemedStyles } from '@/shared/theme/themed-styles';
import { SPACING } from '@/shared/theme/tokens';

/** A touch target plus the bar's padding and border. */
export const OPTIONS_BAR_HEIGHT = 48;

interface OptionsBarProps {
  readonly label: string;
  readonly children: ReactNode;
}

/** The pill that holds the active tool's options. */
export function OptionsBar({ label, children }: OptionsBarProps): ReactElement {
  const styles = useStyles();
  return (
    <FloatingToolbar aria-label={label} style={styles.bar}>
      {children}
    </FloatingToolbar>
  );
}

export function OptionsDivider(): ReactElement {
  const styles = useStyles();
  return <View style={styles.divider} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { alignSelf: 'center', maxWidth: '100%', height: OPTIONS_BAR_HEIGHT, paddingVertical: 0 },
  divider: { width: 1, height: 24, marginHorizontal: SPACING.xs, backgroundColor: colors.border },
}));
