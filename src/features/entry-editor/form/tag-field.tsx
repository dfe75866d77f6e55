import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getAllTags, mergeTags, parseTagInput, type TagInput } from '@/core/entries/tag-input';
import { Chip } from '@/shared/components/chip';
import { FieldError } from '@/shared/components/field-error';
import { MIN_TOUCH_SIZE, SPACING } from '@/shared/theme/tokens';

import { BareInput } from './bare-input';
import { TagSuggestions } from './tag-suggestions';

interface TagFieldProps extends TagInput {
  readonly error?: string;
  readonly isReadOnly: boolean;
  readonly areSuggestionsVisible: boolean;
  readonly onChange: (tagInput: TagInput) => void;
  readonly onFocus: () => void;
}

export function TagField({
  tags,
  pendingText,
  error,
  isReadOnly,
  areSuggestionsVisible,
  onChange,
  onFocus,
}: TagFieldProps): ReactElement {
  function removeTag(removedTag: string): void {
    onChange({ tags: tags.filter((tag) => tag !== removedTag), pendingText });
  }

  function addPendingTag(): void {
    onChange({ tags: getAllTags({ tags, pendingText }), pendingText: '' });
  }

  function addSuggestedTag(tag: string): void {
    onChange({ tags: mergeTags(tags, [tag]), pendingText: '' });
  }

  return (
    <>
      <View style={styles.row}>
        {tags.map((tag) => (
          <Chip
            key={tag}
            variant="tonal"
            label={`#${tag}`}
            trailingIcon="close"
            accessibleName={`Remove #${tag}`}
            onPress={() => removeTag(tag)}
          />
        ))}
        <BareInput
          label="Tags"
          placeholder="Add a tag"
          variant="control"
          value={pendingText}
          readOnly={isReadOnly}
          autoCapitalize="none"
          submitBehavior="submit"
          blurOnSubmit={false}
          onChangeText={(text) => onChange(parseTagInput(tags, text))}
          onSubmitEditing={addPendingTag}
          onFocus={onFocus}
          style={styles.input}
        />
      </View>
      <FieldError message={error} />
      {areSuggestionsVisible && (
        <TagSuggestions tags={tags} pendingText={pendingText} onSelect={addSuggestedTag} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  input: { flexGrow: 1, width: 84, minHeight: MIN_TOUCH_SIZE },
});
