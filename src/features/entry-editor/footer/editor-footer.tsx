import type { ReactElement } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/shared/theme/themed-styles';
import { SPACING } from '@/shared/theme/tokens';

import { EditorNotices } from './editor-notices';
import { EditorToolbar } from './editor-toolbar';
import { ImportProgress } from './import-progress';
import { StatusLine } from './status-line';

interface EditorFooterProps {
  readonly body: string;
  readonly errorMessage: string | null;
  readonly onSaveAsDraft: () => void;
  readonly onDiscard: () => void;
  /** Receives the height that the footer covers above the keyboard. */
  readonly onHeightChange: (height: number) => void;
}

/** Notices, the autosave status and the toolbar. It rises with the keyboard. */
export function EditorFooter({
  body,
  errorMessage,
  onSaveAsDraft,
  onDiscard,
  onHeightChange,
}: EditorFooterProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[styles.footer, { paddingBottom: insets.bottom }]}
    >
      <View
        onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
        style={styles.content}
      >
        <EditorNotices errorMessage={errorMessage} />
        <ImportProgress />
        <StatusLine body={body} />
        <EditorToolbar onSaveAsDraft={onSaveAsDraft} onDiscard={onDiscard} />
      </View>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  footer: { backgroundColor: colors.surface },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
}));
