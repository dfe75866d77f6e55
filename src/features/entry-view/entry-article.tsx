import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Entry, EntryContent } from '@/core/entries/entry-types';
import { CanvasPager } from '@/features/canvas/canvas-pager';
import { PhotoMosaic } from '@/features/photos/photo-mosaic';
import { Text } from '@/shared/components/text';
import { getDirectionStyle } from '@/shared/format/text-direction';
import { SCREEN_PADDING, SPACING } from '@/shared/theme/tokens';

import { splitBodyIntoBlocks } from './body-blocks';
import { EntryHeading } from './entry-heading';
import { TagLinks } from './tag-links';

/** The scrolling content of Entry View. The list's rows are blocks of the body. */
export function EntryArticle({ entry }: { readonly entry: Entry }): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <FlashList
      data={splitBodyIntoBlocks(entry.content.body)}
      // Otherwise the draft hint, which loads later, is inserted above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={renderBodyBlock}
      ListHeaderComponent={<EntryHeading entry={entry} />}
      ListFooterComponent={<TagsAndAttachments content={entry.content} />}
      contentContainerStyle={{
        paddingHorizontal: SCREEN_PADDING,
        paddingBottom: insets.bottom + SPACING.xl,
      }}
    />
  );
}

function renderBodyBlock({ item }: { item: string }): ReactElement {
  return (
    <Text variant="body" selectable style={getDirectionStyle(item)}>
      {item}
    </Text>
  );
}

function TagsAndAttachments({ content }: { readonly content: EntryContent }): ReactElement {
  const { tags, photos, pages } = content;
  return (
    <>
      {tags.length > 0 && <TagLinks tags={tags} />}
      <View style={[styles.attachments, tags.length === 0 && styles.attachmentsAfterText]}>
        {photos.length > 0 && <PhotoMosaic photos={photos} />}
        {pages.length > 0 && <CanvasPager pages={pages} photos={photos} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  attachments: { gap: SPACING.lg, paddingTop: SPACING.xs },
  attachmentsAfterText: { paddingTop: SPACING.md },
});
