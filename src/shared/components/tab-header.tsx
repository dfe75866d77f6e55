import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/tokens';
import { Overline, Text } from './text';

interface TabHeaderProps {
  readonly overline: string;
  /** An element replaces the default heading. */
  readonly title: string | ReactElement;
  readonly trailing?: ReactNode;
}

export function TabHeader({ overline, title, trailing }: TabHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <Overline>{overline}</Overline>
        {typeof title === 'string' ? (
          <Text role="heading" variant="screenTitle">
            {title}
          </Text>
        ) : (
          title
        )}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingTop: SPACING.md },
  titles: { flex: 1, gap: 2 },
});
