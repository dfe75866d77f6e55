import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/shared/components/icon';
import type { IconName } from '@/shared/components/icon-glyphs';
import { Text } from '@/shared/components/text';
import type { ColorName } from '@/shared/theme/colors';
import { SPACING } from '@/shared/theme/tokens';

interface LockNoteProps {
  readonly icon: IconName;
  readonly color?: ColorName;
  readonly children: string;
}

export function LockNote({ icon, color = 'textSecondary', children }: LockNoteProps): ReactElement {
  return (
    <View style={styles.note}>
      <Icon name={icon} size={18} color={color} />
      <Text variant="hint" color={color} style={styles.text}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1 },
});
