import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Pressable } from '@/shared/components/pressable';
import { createThemedStyles } from '@/shared/theme/themed-styles';
import { RADII } from '@/shared/theme/tokens';

import { useEditorState, useEditorStore } from '../state/editor-context';
import { InkColorPicker } from './ink-color-picker';
import { OptionsBar, OptionsDivider } from './options-bar';

const PEN_WIDTHS = [
  { label: 'Fine', strokeWidth: 4, dotSize: 5 },
  { label: 'Medium', strokeWidth: 8, dotSize: 9 },
  { label: 'Thick', strokeWidth: 16, dotSize: 15 },
] as const;

export function PenOptions(): ReactElement {
  const styles = useStyles();
  const store = useEditorStore();
  const pen = useEditorState((state) => state.pen);
  return (
    <OptionsBar label="Pen options">
      <View role="radiogroup" aria-label="Pen width" style={styles.widths}>
        {PEN_WIDTHS.map(({ label, strokeWidth, dotSize }) => (
          <Pressable
            key={label}
            role="radio"
            aria-label={label}
            aria-checked={strokeWidth === pen.strokeWidth}
            onPress={() => store.setState({ pen: { ...pen, strokeWidth } })}
            style={styles.target}
          >
            <View style={[styles.circle, strokeWidth === pen.strokeWidth && styles.selectedCircle]}>
              <View style={[styles.dot, { width: dotSize, height: dotSize }]} />
            </View>
          </Pressable>
        ))}
      </View>
      <OptionsDivider />
      <InkColorPicker
        color={pen.color}
        onColorChange={(color) => store.setState({ pen: { ...pen, color } })}
      />
    </OptionsBar>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  widths: { flexDirection: 'row' },
  target: { alignItems: 'center', justifyContent: 'center' },
  circle: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  selectedCircle: { backgroundColor: colors.accentContainer },
  dot: { borderRadius: RADII.pill, backgroundColor: colors.textPrimary },
}));
