import type { ReactElement } from 'react';

import { IconButton } from '@/shared/components/icon-button';

import type { TextStyle } from '../state/editor-store';
import { InkColorPicker } from './ink-color-picker';
import { OptionsBar, OptionsDivider } from './options-bar';

/** In page units. A pinch can produce any size; the buttons step to the next of these. */
const TEXT_SIZES = [32, 48, 64, 88, 128, 176];

interface TextStyleOptionsProps {
  readonly textStyle: TextStyle;
  readonly onChange: (changes: Partial<TextStyle>) => void;
}

export function TextStyleOptions({ textStyle, onChange }: TextStyleOptionsProps): ReactElement {
  const { fontSize, color } = textStyle;
  const smallerSize = TEXT_SIZES.findLast((size) => size < fontSize) ?? fontSize;
  const largerSize = TEXT_SIZES.find((size) => size > fontSize) ?? fontSize;
  return (
    <OptionsBar label="Text options">
      <IconButton
        icon="text_decrease"
        label="Smaller text"
        isDisabled={smallerSize === fontSize}
        onPress={() => onChange({ fontSize: smallerSize })}
      />
      <IconButton
        icon="text_increase"
        label="Larger text"
        isDisabled={largerSize === fontSize}
        onPress={() => onChange({ fontSize: largerSize })}
      />
      <OptionsDivider />
      <InkColorPicker color={color} onColorChange={(nextColor) => onChange({ color: nextColor })} />
    </OptionsBar>
  );
}
