import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/tokens';
import type { TextVariant } from '../theme/typography';
import { Icon } from './icon';
import { IconBadge } from './icon-badge';
import type { IconName } from './icon-glyphs';
import { Pressable } from './pressable';
import { Text } from './text';

interface ListRowProps {
  readonly title: string;
  readonly titleVariant?: TextVariant;
  readonly subtitle?: string;
  readonly icon?: IconName;
  readonly leading?: ReactNode;
  /** A count or size at the end of the row. */
  readonly value?: string;
  /** Replaces the chevron. It is outside the pressable area, so it can be a control. */
  readonly trailing?: ReactNode;
  readonly onPress?: () => void;
  readonly isDestructive?: boolean;
  /** When defined, the row is a radio button. */
  readonly isSelected?: boolean;
  readonly accessibleName?: string;
}

export function ListRow({
  title,
  titleVariant = 'controlBold',
  subtitle,
  icon,
  leading,
  value,
  trailing,
  onPress,
  isDestructive = false,
  isSelected,
  accessibleName,
}: ListRowProps): ReactElement {
  const isRadio = isSelected !== undefined;
  const hasTrailing = trailing !== undefined;
  const contentStyle = [styles.content, hasTrailing && styles.contentBeforeTrailing];

  const content = (
    <>
      {leading}
      {icon && <IconBadge icon={icon} tone={isDestructive ? 'danger' : 'accent'} />}
      <View style={styles.texts}>
        <View style={styles.titles}>
          <Text variant={titleVariant} color={isDestructive ? 'danger' : 'textPrimary'}>
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="hint" color="textTertiary">
              {subtitle}
            </Text>
          )}
        </View>
        {value !== undefined && (
          <Text variant="meta" color="textTertiary">
            {value}
          </Text>
        )}
      </View>
      {isSelected && <Icon name="check" color="accent" />}
      {onPress && !isRadio && !hasTrailing && <Icon name="chevron_right" />}
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Pressable
          role={isRadio ? 'radio' : 'button'}
          aria-label={accessibleName}
          aria-checked={isSelected}
          onPress={() => onPress()}
          style={contentStyle}
        >
          {content}
        </Pressable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {hasTrailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
  },
  contentBeforeTrailing: { paddingEnd: SPACING.sm },
  // The value moves below a title that leaves no room for it.
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
  },
  titles: { flexGrow: 1, maxWidth: '100%' },
  trailing: { paddingEnd: SPACING.xs },
});
