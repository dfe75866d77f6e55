import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PAPER_BACKGROUNDS } from '@/core/canvas/canvas-types';
import { Button } from '@/shared/components/button';
import { Text } from '@/shared/components/text';
import { PAPER_COLORS } from '@/shared/theme/colors';
import { SPACING } from '@/shared/theme/tokens';
import { COMPACT_MAX_FONT_SCALE } from '@/shared/theme/typography';

import { PAPER_LABELS } from '../canvas-labels';
import { tryEdit, useEditorState, useEditorStore } from '../state/editor-context';
import { getSelectedElement } from '../state/editor-store';
import { setPaper } from '../state/page-actions';
import { startNextText } from '../state/text-actions';
import { OptionsBar, OptionsDivider } from './options-bar';
import { PenOptions } from './pen-options';
import { SelectionOptions } from './selection-options';
import { Swatch } from './swatch';

function Hint({ children }: { readonly children: string }): ReactElement {
  return (
    <Text
      variant="hint"
      color="textTertiary"
      align="center"
      maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      style={styles.hint}
    >
      {children}
    </Text>
  );
}

function PaperOptions(): ReactElement {
  const store = useEditorStore();
  const pageBackground = useEditorState((state) => state.page.background);
  return (
    <OptionsBar label="Paper options">
      <View role="radiogroup" aria-label="Paper colour" style={styles.swatches}>
        {PAPER_BACKGROUNDS.map((background) => (
          <Swatch
            key={background}
            label={PAPER_LABELS[background]}
            color={PAPER_COLORS[background]}
            isSelected={background === pageBackground}
            onPress={() => setPaper(store, background)}
          />
        ))}
      </View>
    </OptionsBar>
  );
}

function NewTextOptions(): ReactElement {
  const store = useEditorStore();
  return (
    <OptionsBar label="Text options">
      <Hint>Tap the page to write</Hint>
      <OptionsDivider />
      <Button
        variant="text"
        icon="add"
        label="Add text"
        onPress={() => tryEdit(() => startNextText(store))}
        style={styles.addTextButton}
      />
    </OptionsBar>
  );
}

export function ToolOptions(): ReactElement {
  const tool = useEditorState((state) => state.tool);
  const selectedElement = useEditorState(getSelectedElement);
  switch (tool) {
    case 'pen':
      return <PenOptions />;
    case 'eraser':
      return <Hint>Swipe across a pen stroke to erase it</Hint>;
    case 'text':
      return <NewTextOptions />;
    case 'paper':
      return <PaperOptions />;
    case 'select':
      if (selectedElement !== null) return <SelectionOptions element={selectedElement} />;
      return <Hint>Tap something to move, resize or turn it</Hint>;
  }
}

const styles = StyleSheet.create({
  hint: { flexShrink: 1, paddingHorizontal: SPACING.md },
  swatches: { flexDirection: 'row' },
  addTextButton: { paddingLeft: SPACING.sm, paddingRight: SPACING.md, paddingVertical: 0 },
});
