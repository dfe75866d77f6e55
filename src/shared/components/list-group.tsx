import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../theme/themed-styles';
import { SPACING } from '../theme/tokens';
import { Card } from './card';
import { Overline } from './text';

interface ListGroupProps {
  readonly title?: string;
  readonly children: ReactNode;
}

/** One card with a divider between its children. */
export function ListGroup({ title, children }: ListGroupProps): ReactElement {
  const styles = useStyles();
  return (
    <View>
      {title !== undefined && (
        <Overline role="heading" style={styles.title}>
          {title}
        </Overline>
      )}
      <Card style={styles.card}>
        <View style={styles.rows}>
          {Children.map(children, (row) => row && <View style={styles.row}>{row}</View>)}
        </View>
      </Card>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  title: { marginVertical: SPACING.sm },
  card: { padding: 0, overflow: 'hidden' },
  // Every row has a top border. The offset moves the first one outside the card, which clips it.
  rows: { marginTop: -1 },
  row: { borderTopWidth: 1, borderTopColor: colors.border },
}));
