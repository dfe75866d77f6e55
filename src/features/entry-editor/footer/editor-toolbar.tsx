import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FloatingToolbar } from '@/shared/components/floating-toolbar';
import { IconButton } from '@/shared/components/icon-button';
import { ActionSheet } from '@/shared/overlay/action-sheet';

import { useEditor } from '../editor-context';
import { ProtectToggle } from './protect-toggle';

interface EditorToolbarProps {
  readonly onSaveAsDraft: () => void;
  readonly onDiscard: () => void;
}

export function EditorToolbar({ onSaveAsDraft, onDiscard }: EditorToolbarProps): ReactElement {
  const { photoImport, openCanvas } = useEditor();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const isImporting = photoImport.progress !== null;

  return (
    <FloatingToolbar aria-label="Entry tools">
      <IconButton
        icon="add_photo_alternate"
        label="Add photos"
        isDisabled={isImporting}
        onPress={photoImport.addPhotos}
      />
      <IconButton icon="draw" label="Draw" onPress={openCanvas} />
      <View style={styles.spacer} />
      <ProtectToggle />
      <IconButton icon="more_horiz" label="More" onPress={() => setIsMenuOpen(true)} />
      <ActionSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title="Entry options"
        actions={[
          {
            label: 'Save as draft',
            icon: 'edit_note',
            isDisabled: isImporting,
            onPress: onSaveAsDraft,
          },
          { label: 'Discard', icon: 'delete', isDestructive: true, onPress: onDiscard },
        ]}
      />
    </FloatingToolbar>
  );
}

const styles = StyleSheet.create({
  spacer: { flex: 1 },
});
