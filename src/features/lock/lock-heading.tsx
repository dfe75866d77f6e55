import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconBadge } from '@/shared/components/icon-badge';
import { Text } from '@/shared/components/text';
import { SPACING } from '@/shared/theme/tokens';

interface LockHeadingProps extends Pick<ComponentProps<typeof IconBadge>, 'icon' | 'tone'> {
  readonly title: string;
  readonly children?: ReactNode;
}

export function LockHeading({ icon, tone, title, children }: LockHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      <IconBadge icon={icon} tone={tone} size={60} />
      <Text role="heading" variant="headline" align="center" style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: SPACING.xs },
  title: { marginTop: SPACING.sm },
});
