import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/tokens';
import { Button } from './button';
import { IconBadge, type Tone } from './icon-badge';
import type { IconName } from './icon-glyphs';
import { Text } from './text';

interface EmptyStateProps {
  readonly icon: IconName;
  readonly title: string;
  readonly message?: string;
  readonly tone?: Tone;
  readonly action?: {
    readonly label: string;
    readonly onPress: () => void;
    readonly icon?: IconName;
  };
  readonly children?: ReactNode;
}

/** Centres itself in the space that its parent leaves. */
export function EmptyState({
  icon,
  title,
  message,
  tone,
  action,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <IconBadge icon={icon} size={64} tone={tone} />
      <Text role="heading" variant="sectionTitle" align="center" style={styles.title}>
        {title}
      </Text>
      {message !== undefined && (
        <Text color="textSecondary" align="center" style={styles.message}>
          {message}
        </Text>
      )}
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xxl,
  },
  title: { marginTop: SPACING.sm },
  message: { maxWidth: 300 },
  action: { minWidth: 160, marginTop: SPACING.md },
});
