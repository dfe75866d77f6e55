import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '@/shared/components/progress-bar';
import { Text } from '@/shared/components/text';
import { SPACING } from '@/shared/theme/tokens';
import { COMPACT_MAX_FONT_SCALE } from '@/shared/theme/typography';

import { useEditor } from '../editor-context';

export function ImportProgress(): ReactElement | null {
  const { progress } = useEditor().photoImport;
  if (progress === null) return null;

  const { completedCount, totalCount } = progress;
  return (
    <View style={styles.progress}>
      <Text variant="hintBold" color="accent" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
        {`Adding photo ${Math.min(completedCount + 1, totalCount)} of ${totalCount}`}
      </Text>
      <ProgressBar label="Adding photos" fraction={completedCount / totalCount} />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: SPACING.xs, paddingHorizontal: SPACING.sm },
});
