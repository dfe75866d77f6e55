import { useEffect, useRef, type ComponentRef, type ReactElement } from 'react';
import { Pressable, StyleSheet, TextInput, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, withTiming, type SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Size } from '@/core/canvas/canvas-types';
import { BARE_INPUT_STYLE } from '@/shared/components/text-field';
import { useBackHandler } from '@/shared/overlay/use-back-handler';
import { THEMES } from '@/shared/theme/colors';
import { FONT_FAMILIES } from '@/shared/theme/fonts';
import { useTheme } from '@/shared/theme/theme-provider';
import { MOTION_DURATION_MS, SPACING } from '@/shared/theme/tokens';

import { TextStyleOptions } from '../controls/text-style-options';
import { tryEdit, useEditorStore } from '../state/editor-context';
import type { TextEdit, TextStyle } from '../state/editor-store';
import { finishTextEdit, setEditedText, setTextStyle } from '../state/text-actions';
import { useLayoutSize } from '../use-layout-size';
import { getTextInputLayout, getTextScrollOffset } from './text-input-layout';

// The input lies on the paper, which is light in every theme.
const { accent, textTertiary } = THEMES.green.colors;

interface TextEditLayerProps {
  readonly textEdit: TextEdit;
  readonly stageSize: Size;
  readonly scrollOffset: SharedValue<number>;
}

/** Covers the stage and the toolbars with a text input in the edited box's place. */
export function TextEditLayer({
  textEdit,
  stageSize,
  scrollOffset,
}: TextEditLayerProps): ReactElement {
  const store = useEditorStore();
  const { isDark } = useTheme();
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => state.height);
  const [visibleSize, handleVisibleLayout] = useLayoutSize();
  const [inputSize, handleInputLayout] = useLayoutSize();
  const { element } = textEdit;
  const { frameStyle, textStyle } = getTextInputLayout(textEdit, stageSize, visibleSize.height);
  const targetOffset = getTextScrollOffset(frameStyle.top + inputSize.height, visibleSize.height);

  useBackHandler(true, () => finishTextEdit(store));
  useEffect(() => {
    scrollOffset.set(withTiming(targetOffset, { duration: MOTION_DURATION_MS }));
    return () => scrollOffset.set(withTiming(0, { duration: MOTION_DURATION_MS }));
  }, [scrollOffset, targetOffset]);
  const scrollStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -scrollOffset.get() }],
  }));

  function changeStyle(changes: Partial<TextStyle>): void {
    tryEdit(() => setTextStyle(store, changes));
    inputRef.current?.focus();
  }

  return (
    <View style={[styles.layer, { bottom: Math.max(keyboardHeight - insets.bottom, 0) }]}>
      <View testID="text-edit-area" onLayout={handleVisibleLayout} style={styles.visibleArea}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={() => finishTextEdit(store)}
          style={StyleSheet.absoluteFill}
        />
        <Animated.View
          testID="text-edit-frame"
          onLayout={handleInputLayout}
          style={[styles.frame, frameStyle, scrollStyle]}
        >
          <TextInput
            ref={inputRef}
            aria-label="Text box"
            autoFocus
            multiline
            allowFontScaling={false}
            keyboardAppearance={isDark ? 'dark' : 'light'}
            placeholder="Write something"
            placeholderTextColor={textTertiary}
            cursorColor={accent}
            value={element.text}
            onChangeText={(text) => tryEdit(() => setEditedText(store, text))}
            style={[styles.input, textStyle, { color: element.color }]}
          />
        </Animated.View>
      </View>
      <View style={styles.options}>
        <TextStyleOptions textStyle={element} onChange={changeStyle} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, left: 0, right: 0 },
  visibleArea: { flex: 1, overflow: 'hidden' },
  frame: { position: 'absolute', borderWidth: 1, borderStyle: 'dashed', borderColor: accent },
  input: {
    ...BARE_INPUT_STYLE,
    fontFamily: FONT_FAMILIES.handwriting,
    includeFontPadding: false,
    textAlignVertical: 'top',
  },
  options: { padding: SPACING.sm, paddingHorizontal: SPACING.md },
});
