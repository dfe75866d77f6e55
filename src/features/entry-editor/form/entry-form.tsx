import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { Button } from '@/shared/components/button';
import { Screen } from '@/shared/components/screen';
import { StackHeader } from '@/shared/components/stack-header';
import { createThemedStyles } from '@/shared/theme/themed-styles';
import { SCREEN_PADDING, SPACING } from '@/shared/theme/tokens';

import { EditorAttachments } from '../attachments/editor-attachments';
import { useEditor } from '../editor-context';
import { EditorFooter } from '../footer/editor-footer';
import type { InputHandle } from './bare-input';
import { BodyField } from './body-field';
import { DetailChips } from './detail-chips';
import { MoodPicker } from './mood-picker';
import { TagField } from './tag-field';
import { TitleField } from './title-field';
import { useEditorActions } from './use-editor-actions';
import { useEntryForm } from './use-entry-form';

export function EntryForm(): ReactElement {
  const styles = useStyles();
  const { session, photoImport, startsOnForm } = useEditor();
  const actions = useEditorActions(session);
  const { values, errors, changeField, changeTags, submitForm } = useEntryForm(
    session,
    actions.saveEntry,
  );
  const bodyRef = useRef<InputHandle>(null);
  const [footerHeight, setFooterHeight] = useState(0);
  const [areTagSuggestionsVisible, setAreTagSuggestionsVisible] = useState(false);
  const isNewEntry = session.sourceEntryId === null;
  const [isUntouched] = useState(() => session.getState().draftStatus.type === 'unchanged');

  return (
    <Screen background="surface">
      <StackHeader
        title={isNewEntry ? 'New entry' : 'Edit entry'}
        trailing={
          <Button
            label="Save"
            variant="pill"
            isBusy={actions.isBusy}
            isDisabled={photoImport.progress !== null}
            onPress={submitForm}
          />
        }
      />
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + SPACING.md}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        style={styles.scrollView}
        contentContainerStyle={styles.content}
      >
        <TitleField
          title={values.title}
          error={errors.title}
          isReadOnly={actions.isBusy}
          autoFocus={isNewEntry && isUntouched && startsOnForm}
          onChange={(title) => changeField('title', title)}
          onSubmit={() => bodyRef.current?.focus()}
          onFocus={() => setAreTagSuggestionsVisible(false)}
        />
        <DetailChips
          entryDate={values.entryDate}
          categoryId={values.categoryId}
          weather={values.weather}
          onChange={changeField}
        />
        <MoodPicker mood={values.mood} onChange={(mood) => changeField('mood', mood)} />
        <TagField
          tags={values.tags}
          pendingText={values.pendingTagText}
          error={errors.tags?.toString()}
          isReadOnly={actions.isBusy}
          areSuggestionsVisible={areTagSuggestionsVisible}
          onChange={changeTags}
          onFocus={() => setAreTagSuggestionsVisible(true)}
        />
        <View style={styles.divider} />
        <BodyField
          ref={bodyRef}
          body={values.body}
          isReadOnly={actions.isBusy}
          onChange={(body) => changeField('body', body)}
          onFocus={() => setAreTagSuggestionsVisible(false)}
        />
        <EditorAttachments />
      </KeyboardAwareScrollView>
      <EditorFooter
        body={values.body}
        // The end of a long body is off screen, so its error is shown in the footer.
        errorMessage={errors.body ?? actions.failureMessage}
        onSaveAsDraft={actions.saveAsDraft}
        onDiscard={actions.discard}
        onHeightChange={setFooterHeight}
      />
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrollView: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: SCREEN_PADDING, paddingVertical: SPACING.md },
  divider: { height: 1, marginTop: SPACING.sm, backgroundColor: colors.border },
}));
