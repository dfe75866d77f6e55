import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/shared/components/icon-button';
import { Text } from '@/shared/components/text';

interface PageStepperProps {
  readonly pageIndex: number;
  readonly pageCount: number;
  readonly onPageIndexChange: (pageIndex: number) => void;
}

/** The page number, between the buttons that do what a swipe does. */
export function PageStepper(props: PageStepperProps): ReactElement | null {
  const { pageIndex, pageCount, onPageIndexChange } = props;
  if (pageCount === 1) return null;
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="chevron_left"
        label="Previous page"
        isDisabled={pageIndex === 0}
        onPress={() => onPageIndexChange(pageIndex - 1)}
      />
      <Text variant="meta" color="textTertiary">{`${pageIndex + 1} / ${pageCount}`}</Text>
      <IconButton
        icon="chevron_right"
        label="Next page"
        isDisabled={pageIndex === pageCount - 1}
        onPress={() => onPageIndexChange(pageIndex + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ stepper: { flexDirection: 'row', alignItems: 'center' } });
