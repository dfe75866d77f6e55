import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconBadge } from '../components/icon-badge';
import type { IconName } from '../components/icon-glyphs';
import { Pressable } from '../components/pressable';
import { Text } from '../components/text';
import { SPACING } from '../theme/tokens';
import { Sheet } from './sheet';

export interface SheetAction {
  readonly label: string;
  readonly icon: IconName;
  readonly onPress: () => void;
  readonly isDestructive?: boolean;
  readonly isDisabled?: boolean;
}

interface ActionSheetProps {
  readonly isOpen: boolean;
  readonly onClose: () => void;
  readonly title: string;
  readonly actions: readonly SheetAction[];
}

export function ActionSheet({ isOpen, onClose, title, actions }: ActionSheetProps): ReactElement {
  function runAction(action: SheetAction): void {
    onClose();
    action.onPress();
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      <View>
        {actions.map((action) => (
          <Pressable
            key={action.label}
            aria-label={action.label}
            disabled={action.isDisabled}
            onPress={() => runAction(action)}
            style={styles.action}
          >
            <IconBadge icon={action.icon} tone={action.isDestructive ? 'danger' : 'accent'} />
            <Text
              variant="controlBold"
              color={action.isDestructive ? 'danger' : 'textPrimary'}
              style={styles.label}
            >
              {action.label}
            </Text>
          </Pressable>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  label: { flex: 1 },
});
