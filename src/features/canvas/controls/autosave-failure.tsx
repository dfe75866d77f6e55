import { useSyncExternalStore, type ReactElement } from 'react';
import { View } from 'react-native';

import type { EditorSession } from '@/core/editor/editor-types';
import { getUserMessage } from '@/core/errors';
import { Button } from '@/shared/components/button';
import { Icon } from '@/shared/components/icon';
import { Text } from '@/shared/components/text';
import { showToast } from '@/shared/feedback/feedback';
import { createThemedStyles } from '@/shared/theme/themed-styles';
import { RADII, SPACING } from '@/shared/theme/tokens';

const DEFAULT_MESSAGE = 'Your draft couldn’t be saved';

function getFailureMessage(session: EditorSession): string | null {
  const { draftStatus } = session.getState();
  return draftStatus.type === 'failed' ? getUserMessage(draftStatus.error, DEFAULT_MESSAGE) : null;
}

/** Floats over the top of the page, so that the page does not move under a finger. */
export function AutosaveFailure({
  session,
}: {
  readonly session: EditorSession;
}): ReactElement | null {
  const styles = useStyles();
  const message = useSyncExternalStore(session.subscribe, () => getFailureMessage(session));
  if (message === null) return null;

  function retrySave(): void {
    session
      .flushDraft()
      .catch((error: unknown) => showToast(getUserMessage(error, DEFAULT_MESSAGE)));
  }

  return (
    <View role="alert" style={styles.banner}>
      <Icon name="error" size={20} color="danger" />
      <Text variant="hintBold" color="danger" style={styles.message}>
        {message}
      </Text>
      <Button variant="text" label="Retry" onPress={retrySave} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadow }) => ({
  banner: {
    position: 'absolute',
    top: SPACING.xs,
    left: SPACING.md,
    right: SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderColor: colors.dangerBorder,
    borderRadius: RADII.control,
    backgroundColor: colors.dangerContainer,
    boxShadow: shadow,
  },
  message: { flex: 1 },
}));
