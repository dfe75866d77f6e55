import { useRef, useState, type ComponentRef, type ReactElement } from 'react';
import { TextInput, View } from 'react-native';

import { Icon } from '@/shared/components/icon';
import { IconButton } from '@/shared/components/icon-button';
import { BARE_INPUT_STYLE } from '@/shared/components/text-field';
import { useTheme } from '@/shared/theme/theme-provider';
import { createThemedStyles } from '@/shared/theme/themed-styles';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/shared/theme/tokens';
import { COMPACT_MAX_FONT_SCALE, getSingleLineInputStyle } from '@/shared/theme/typography';

interface SearchFieldProps {
  readonly text: string;
  readonly placeholder: string;
  readonly onChangeText: (text: string) => void;
}

export function SearchField({ text, placeholder, onChangeText }: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const [isFocused, setIsFocused] = useState(false);

  function clearText(): void {
    onChangeText('');
    inputRef.current?.focus();
  }

  return (
    <View style={[styles.field, isFocused && styles.focusedField]}>
      <View style={styles.iconTile}>
        <Icon name="search" size={20} color="accent" />
      </View>
      <TextInput
        ref={inputRef}
        role="searchbox"
        aria-label="Search"
        value={text}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        placeholder={placeholder}
        placeholderTextColor={colors.textTertiary}
        cursorColor={colors.accent}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="search"
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
      {text !== '' && <IconButton icon="close" label="Clear search" onPress={clearText} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 52,
    paddingLeft: 6,
    paddingRight: SPACING.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  focusedField: { borderColor: colors.accent },
  iconTile: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.image,
    backgroundColor: colors.accentContainer,
  },
  input: {
    ...BARE_INPUT_STYLE,
    ...getSingleLineInputStyle('control'),
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    color: colors.textPrimary,
  },
}));
