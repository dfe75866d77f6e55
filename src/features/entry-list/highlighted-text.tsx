import { Fragment, type ComponentProps, type ReactElement } from 'react';
import { Text as NativeText } from 'react-native';

import type { MatchRange } from '@/core/search/match-ranges';
import { Text } from '@/shared/components/text';
import { getDirectionStyle } from '@/shared/format/text-direction';
import { createThemedStyles } from '@/shared/theme/themed-styles';

interface HighlightedTextProps extends Omit<ComponentProps<typeof Text>, 'children' | 'style'> {
  readonly text: string;
  /** Sorted, and not overlapping. */
  readonly ranges?: readonly MatchRange[];
}

/** Text that the user wrote, aligned by its own direction. */
export function HighlightedText({
  text,
  ranges = [],
  ...textProps
}: HighlightedTextProps): ReactElement {
  const styles = useStyles();
  return (
    <Text style={getDirectionStyle(text)} {...textProps}>
      {ranges.map(({ start, end }, index) => (
        <Fragment key={start}>
          {text.slice(ranges[index - 1]?.end ?? 0, start)}
          <NativeText testID="highlight" style={styles.highlight}>
            {text.slice(start, end)}
          </NativeText>
        </Fragment>
      ))}
      {text.slice(ranges.at(-1)?.end ?? 0)}
    </Text>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  highlight: { backgroundColor: colors.secondaryContainer },
}));
