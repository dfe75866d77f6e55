import { useState, type ReactElement } from 'react';

import type { Category, CategoryInput } from '@/core/categories/category-types';
import { IconButton } from '@/shared/components/icon-button';
import { useJournal } from '@/shared/contexts/journal-context';
import { confirmAction, showError, showToast } from '@/shared/feedback/feedback';
import { formatNumber } from '@/shared/format/numbers';
import { ActionSheet } from '@/shared/overlay/action-sheet';
import { Sheet } from '@/shared/overlay/sheet';

import { CategoryForm } from './category-form';

interface CategoryOptionsButtonProps {
  readonly category: Category;
  readonly entryCount: number;
}

function getDeleteMessage(entryCount: number): string {
  if (entryCount === 0) return 'It has no entries.';
  if (entryCount === 1) return 'Its 1 entry stays in your journal and becomes Uncategorized.';
  return `Its ${formatNumber(entryCount)} entries stay in your journal and become Uncategorized.`;
}

/** A category's menu button, with the edit sheet and the delete confirmation that it leads to. */
export function CategoryOptionsButton({
  category,
  entryCount,
}: CategoryOptionsButtonProps): ReactElement {
  const { categories } = useJournal();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isEditing, setIsEditing] = useState(false);

  async function updateCategory(input: CategoryInput): Promise<void> {
    await categories.updateCategory(category.id, input);
    setIsEditing(false);
  }

  async function confirmDelete(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Delete “${category.name}”?`,
      message: getDeleteMessage(entryCount),
      confirmLabel: 'Delete',
      icon: 'delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    try {
      await categories.deleteCategory(category.id);
      showToast('Category deleted');
    } catch (error) {
      await showError('Couldn’t delete the category', error);
    }
  }

  return (
    <>
      <IconButton
        icon="more_vert"
        label={`Options for ${category.name}`}
        onPress={() => setIsMenuOpen(true)}
      />
      <ActionSheet
        isOpen={isMenuOpen}
        title={category.name}
        actions={[
          { label: 'Rename or recolour', icon: 'edit', onPress: () => setIsEditing(true) },
          { label: 'Delete', icon: 'delete', isDestructive: true, onPress: confirmDelete },
        ]}
        onClose={() => setIsMenuOpen(false)}
      />
      <Sheet isOpen={isEditing} title="Edit category" onClose={() => setIsEditing(false)}>
        <CategoryForm
          initialValues={category}
          submitLabel="Save"
          onSubmit={updateCategory}
          onCancel={() => setIsEditing(false)}
        />
      </Sheet>
    </>
  );
}
