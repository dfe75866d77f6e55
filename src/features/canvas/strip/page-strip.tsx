import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useSharedValue } from 'react-native-reanimated';

import type { Photo } from '@/core/entries/entry-types';
import { Icon } from '@/shared/components/icon';
import { IconButton } from '@/shared/components/icon-button';
import { Pressable } from '@/shared/components/pressable';
import { ActionSheet } from '@/shared/overlay/action-sheet';
import { createThemedStyles } from '@/shared/theme/themed-styles';
import { RADII, SPACING } from '@/shared/theme/tokens';

import { getPageHeight } from '../rendering/page-renderer';
import { tryEdit, useEditorState, useEditorStore } from '../state/editor-context';
import { addPage } from '../state/page-actions';
import { useLayoutSize } from '../use-layout-size';
import { createPageCommands } from './page-commands';
import { StripItem } from './strip-item';
import { SLOT_HEIGHT, SLOT_WIDTH, THUMBNAIL_WIDTH, type StripDrag } from './strip-layout';
import { useStripScroll } from './use-strip-scroll';

export function PageStrip({ photos }: { readonly photos: readonly Photo[] }): ReactElement {
  const styles = useStyles();
  const store = useEditorStore();
  const pages = useEditorState((state) => state.pages);
  const visiblePage = useEditorState((state) => state.page);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [visibleSize, handleLayout] = useLayoutSize();
  const drag = useSharedValue<StripDrag | null>(null);

  const visibleIndex = pages.indexOf(visiblePage);
  const contentWidth = pages.length * SLOT_WIDTH;
  const maxScrollX = Math.max(contentWidth - Math.round(visibleSize.width), 0);
  const { scrollRef, scrollX, handleScroll } = useStripScroll({
    drag,
    visibleIndex,
    visibleWidth: visibleSize.width,
    maxScrollX,
  });

  return (
    <View style={styles.strip}>
      <Animated.ScrollView
        ref={scrollRef}
        horizontal
        testID="page-strip"
        showsHorizontalScrollIndicator={false}
        onLayout={handleLayout}
        onScroll={handleScroll}
        style={styles.scroller}
        contentContainerStyle={{ width: contentWidth, height: SLOT_HEIGHT }}
      >
        {pages.map((page, index) => (
          <StripItem
            key={page.id}
            page={page}
            index={index}
            pageCount={pages.length}
            photos={photos}
            isStripScrollable={maxScrollX > 0}
            stripWidth={visibleSize.width}
            drag={drag}
            scrollX={scrollX}
          />
        ))}
      </Animated.ScrollView>
      <Pressable
        aria-label="Add page"
        onPress={() => tryEdit(() => addPage(store))}
        style={styles.addButton}
      >
        <View style={styles.addOutline}>
          <Icon name="add" color="accent" />
        </View>
      </Pressable>
      <IconButton
        icon="more_horiz"
        label="Page options"
        onPress={() => setIsMenuOpen(true)}
        style={styles.menuButton}
      />
      <ActionSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={`Page ${visibleIndex + 1}`}
        actions={createPageCommands(store, visiblePage, visibleIndex, pages.length)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  strip: { flexDirection: 'row', alignItems: 'center' },
  scroller: { flexGrow: 0, flexShrink: 1 },
  addButton: { padding: SPACING.xs },
  addOutline: {
    width: THUMBNAIL_WIDTH,
    height: getPageHeight(THUMBNAIL_WIDTH),
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.textTertiary,
    borderRadius: RADII.page,
  },
  menuButton: { marginLeft: 'auto', marginRight: SPACING.xs },
}));
