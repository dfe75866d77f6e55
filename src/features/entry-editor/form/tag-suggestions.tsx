import type { ReactElement } from 'react';

import { normalizeTag, type TagInput } from '@/core/entries/tag-input';
import { Chip } from '@/shared/components/chip';
import { ChipRow } from '@/shared/components/chip-row';
import { useTagNames } from '@/shared/queries/tag-queries';

const MAX_SUGGESTION_COUNT = 8;

interface TagSuggestionsProps extends TagInput {
  readonly onSelect: (tag: string) => void;
}

/** The most used tags that contain the pending text and are not on this entry yet. */
export function TagSuggestions({
  tags,
  pendingText,
  onSelect,
}: TagSuggestionsProps): ReactElement | null {
  const { data: tagNames = [] } = useTagNames(
    normalizeTag(pendingText),
    MAX_SUGGESTION_COUNT + tags.length,
  );
  const suggestions = tagNames.filter((tag) => !tags.includes(tag)).slice(0, MAX_SUGGESTION_COUNT);

  if (suggestions.length === 0) return null;
  return (
    <ChipRow>
      {suggestions.map((tag) => (
        <Chip
          key={tag}
          variant="outlined"
          icon="add"
          label={tag}
          accessibleName={`Add #${tag}`}
          onPress={() => onSelect(tag)}
        />
      ))}
    </ChipRow>
  );
}
