import { renderApp } from '../support/render-app';

import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { BLANK_ENTRY_MESSAGE } from '@/core/entries/entry-content';

import { saveTestEntry } from '../support/builders';
import { fillField, saveEntry } from '../support/editor-driver';
import { pressButton } from '../support/screen-steps';
import { createTestJournal } from '../support/test-journal';

const openNewEntry = () => renderApp({ url: '/editor/new' });

describe('text', () => {
  it('focuses the title of a new entry', async () => {
    await openNewEntry();

    expect(await screen.findByLabelText('Title')).toHaveProp('autoFocus', true);
  });

  it('accepts a title of 120 emoji', async () => {
    const app = await openNewEntry();

    await fillField('Title', '🌲'.repeat(120));

    expect((await saveEntry(app)).content.title).toBe('🌲'.repeat(120));
  });

  it.each([
    ['Title', 121, 'A title can have up to 120 characters.'],
    ['Tags', 31, 'A tag can have up to 30 characters.'],
    ['Body', 200_001, 'An entry’s text can have up to 200,000 characters.'],
  ] as const)('refuses input past the limit of %s', async (fieldName, length, message) => {
    await openNewEntry();
    await fillField(fieldName, 'kept');

    await fillField(fieldName, 'x'.repeat(length));

    expect(screen.getByRole('alert')).toHaveTextContent(message);
    expect(screen.getByLabelText(fieldName)).toHaveDisplayValue('kept');
  });

  it('saves the last accepted text after a refused input', async () => {
    const app = await openNewEntry();
    await fillField('Title', 'kept');
    await fillField('Title', 'x'.repeat(121));

    expect((await saveEntry(app)).content.title).toBe('kept');
  });

  it('removes NUL and replaces a lone surrogate at input', async () => {
    await openNewEntry();

    await fillField('Body', 'a\0b\uD800');

    expect(screen.getByLabelText('Body')).toHaveDisplayValue('ab\uFFFD');
  });

  it('counts the words when typing pauses', async () => {
    await openNewEntry();

    await fillField('Body', 'All loose stone');

    expect(await screen.findByText('3 words')).toBeVisible();
  });
});

describe('tags', () => {
  it('adds a chip on Enter', async () => {
    const app = await openNewEntry();

    await app.user.type(await screen.findByLabelText('Tags'), '#Sea', { submitEditing: true });

    expect(screen.getByRole('button', { name: 'Remove #sea' })).toBeVisible();
    expect(screen.getByLabelText('Tags')).toHaveDisplayValue('');
  });

  it('removes a chip that is tapped', async () => {
    const app = await openNewEntry();
    await fillField('Title', 'Beach');
    await fillField('Tags', 'sea,trip,');

    await pressButton(app, 'Remove #sea');

    expect((await saveEntry(app)).content.tags).toEqual(['trip']);
  });

  it('refuses a 21st tag', async () => {
    await openNewEntry();
    await fillField('Tags', Array.from({ length: 20 }, (_, index) => `tag${index},`).join(''));

    await fillField('Tags', 'x');

    expect(screen.getByRole('alert')).toHaveTextContent('An entry can have up to 20 tags.');
  });

  it('completes a half-typed tag from the tags of other entries', async () => {
    const { journal, device } = await createTestJournal();
    await saveTestEntry(journal, { tags: ['trip', 'work'] });
    const app = await renderApp({ device, url: '/editor/new' });
    await fillField('Title', 'Beach');
    await app.user.type(screen.getByLabelText('Tags'), 'tr');

    await pressButton(app, 'Add #trip');

    expect((await saveEntry(app)).content.tags).toEqual(['trip']);
  });
});

describe('pickers', () => {
  it('clears the mood when the selected one is tapped', async () => {
    const app = await openNewEntry();
    await app.user.press(await screen.findByRole('radio', { name: 'Low' }));

    await app.user.press(screen.getByRole('radio', { name: 'Low', checked: true }));

    expect(screen.queryByRole('radio', { checked: true })).toBeNull();
  });

  it('files the entry in the chosen category', async () => {
    const app = await openNewEntry();
    const travel = await act(() =>
      app.journal.categories.createCategory({ name: 'Travel', color: '#627186' }),
    );
    await fillField('Title', 'Beach');

    await pressButton(app, 'Category');
    await app.user.press(await screen.findByRole('radio', { name: /Travel/ }));

    expect((await saveEntry(app)).content.categoryId).toBe(travel.id);
  });

  it('dates the entry on the day chosen in the grid', async () => {
    const app = await renderApp({ url: '/editor/new?date=2024-02-10' });
    await fillField('Title', 'Leap day');

    await pressButton(app, /^Date/);
    await pressButton(app, /February 29|29 February/);

    expect((await saveEntry(app)).content.entryDate).toBe('2024-02-29');
  });

  it('uses today when the linked date does not exist', async () => {
    await renderApp({ url: '/editor/new?date=2027-02-30' });

    expect(await screen.findByRole('button', { name: 'Date: Today' })).toBeVisible();
  });
});

describe('Save', () => {
  it('saves and goes back once on a double tap', async () => {
    const app = await renderApp({ url: '/drafts' });
    await act(() => router.push('/editor/new'));
    await fillField('Title', 'Once');
    const saveButton = screen.getByRole('button', { name: 'Save' });

    await act(async () => {
      await fireEvent.press(saveButton);
      await fireEvent.press(saveButton);
    });
    await screen.findByText('Entry saved');

    expect(await app.journal.lists.countEntries({ type: 'all' })).toBe(1);
    expect(app.getPathname()).toBe('/drafts');
  });

  it('withdraws the blank-entry message once there is content', async () => {
    const app = await openNewEntry();
    await pressButton(app, 'Save');
    await screen.findByText(BLANK_ENTRY_MESSAGE);

    await fillField('Body', 'Now there is text.');

    expect(screen.queryByText(BLANK_ENTRY_MESSAGE)).toBeNull();
  });

  it('keeps the date on which the editor opened when saving after midnight', async () => {
    const app = await renderApp();
    app.device.clock.setTime(new Date(2026, 11, 31, 23, 59));
    await pressButton(app, 'New entry');
    await fillField('Title', 'New Year’s Eve');

    app.device.clock.setTime(new Date(2027, 0, 1, 0, 1));

    expect((await saveEntry(app)).content.entryDate).toBe('2026-12-31');
  });

  it('dates a new entry on the new day after a night in the background', async () => {
    const app = await renderApp();
    app.device.clock.setTime(new Date(2026, 11, 31, 23, 59));
    await app.setAppStatus('background');
    app.device.clock.setTime(new Date(2027, 0, 1, 7, 0));
    await app.setAppStatus('active');

    await pressButton(app, 'New entry');
    await fillField('Title', 'Morning');

    expect((await saveEntry(app)).content.entryDate).toBe('2027-01-01');
  });
});
