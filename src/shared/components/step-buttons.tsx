import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/tokens';
import { IconButton } from './icon-button';

interface StepButtonsProps {
  /** Completes the accessible names, as in "Previous month". */
  readonly unit: 'month' | 'year';
  readonly onStep: (stepCount: -1 | 1) => void;
}

export function StepButtons({ unit, onStep }: StepButtonsProps): ReactElement {
  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron_left"
        variant="outlined"
        label={`Previous ${unit}`}
        onPress={() => onStep(-1)}
      />
      <IconButton
        icon="chevron_right"
        variant="outlined"
        label={`Next ${unit}`}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
});
