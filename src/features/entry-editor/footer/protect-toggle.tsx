import type { ReactElement } from 'react';
import { ActivityIndicator, Keyboard, StyleSheet, View } from 'react-native';

import { useUnlock } from '@/features/lock/use-unlock';
import { Icon } from '@/shared/components/icon';
import { Switch } from '@/shared/components/switch';
import { Text } from '@/shared/components/text';
import { showError } from '@/shared/feedback/feedback';
import { useExclusiveTask } from '@/shared/hooks/use-exclusive-task';
import { useSessionState } from '@/shared/hooks/use-session-state';
import { useTheme } from '@/shared/theme/theme-provider';
import { SPACING } from '@/shared/theme/tokens';
import { COMPACT_MAX_FONT_SCALE } from '@/shared/theme/typography';

import { useEditor } from '../editor-context';

export function ProtectToggle(): ReactElement {
  const { colors } = useTheme();
  const { session } = useEditor();
  const { requestLockKey } = useUnlock();
  const { isRunning, runTask } = useExclusiveTask();
  const protectOnSave = useSessionState(session, (state) => state.protectOnSave);

  async function changeProtection(isOn: boolean): Promise<void> {
    Keyboard.dismiss();
    if (isOn && !(await requestLockKey())) return;
    await runTask(() => session.setProtectOnSave(isOn)).catch((error: unknown) =>
      showError('Couldn’t change the protection', error),
    );
  }

  return (
    <View style={styles.toggle}>
      {isRunning ? (
        <ActivityIndicator aria-label="Protecting" color={colors.accent} />
      ) : (
        <Icon name="lock" size={20} color={protectOnSave ? 'accent' : 'textSecondary'} />
      )}
      <Text
        aria-hidden
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={styles.label}
      >
        Protect
      </Text>
      <Switch
        label="Protect"
        value={protectOnSave}
        isDisabled={isRunning}
        onValueChange={changeProtection}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toggle: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { flexShrink: 1 },
});
