import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { searchForTag } from '@/features/search/search-for-tag';
import { Pressable } from '@/shared/components/pressable';
import { Text } from '@/shared/components/text';
import { SPACING } from '@/shared/theme/tokens';

export function TagLinks({ tags }: { readonly tags: readonly string[] }): ReactElement {
  return (
    <View style={styles.row}>
      {tags.map((tag) => (
        <Pressable key={tag} role="link" onPress={() => searchForTag(tag)} style={styles.link}>
          <Text color="accent">{`#${tag}`}</Text>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
  link: { justifyContent: 'center', maxWidth: '100%' },
});
