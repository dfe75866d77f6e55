import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../theme/themed-styles';
import { SPACING } from '../theme/tokens';
import { Icon } from './icon';
import type { IconName } from './icon-glyphs';
import { Pressable } from './pressable';
import { Text } from './text';

/** Five labels share the width; a larger scale truncates "Categories" on a 360 pt screen. */
const LABEL_MAX_FONT_SCALE = 1.15;

export interface TabDefinition {
  readonly routeName: string;
  readonly label: string;
  readonly icon: IconName;
}

interface TabBarProps extends BottomTabBarProps {
  readonly tabs: readonly TabDefinition[];
}

export function TabBar({ tabs, state, emitter, navigateToTab, insets }: TabBarProps): ReactElement {
  const styles = useStyles();

  function selectTab(routeKey: string, isSelected: boolean): void {
    // `useScrollToTop` listens for this event on the selected tab.
    emitter.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    if (!isSelected) navigateToTab(routeKey);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const tab = tabs.find(({ routeName }) => routeName === route.name);
        if (!tab) return null;
        const isSelected = index === state.index;
        const color = isSelected ? 'accent' : 'textTertiary';
        return (
          <Pressable
            key={route.key}
            role="tab"
            aria-label={tab.label}
            aria-selected={isSelected}
            onPress={() => selectTab(route.key, isSelected)}
            style={styles.tab}
          >
            <Icon name={tab.icon} size={24} color={color} />
            <Text
              variant={isSelected ? 'tabLabelBold' : 'tabLabel'}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={LABEL_MAX_FONT_SCALE}
            >
              {tab.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, minHeight: 61, alignItems: 'center', justifyContent: 'center', gap: SPACING.xs },
}));
