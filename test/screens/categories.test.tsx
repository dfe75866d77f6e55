import { renderApp, type RenderedApp } from '../support/render-app';

import { screen } from '@testing-library/react-native';

import { CATEGORY_COLORS } from '@/shared/theme/colors';

import { saveTestEntry } from '../support/builders';
import { pressButton } from '../support/screen-steps';
import { createTestJournal } from '../support/test-journal';

/** Travel has one entry, Work has none, and one entry is uncategorized. */
async function renderCategories(url = '/categories'): Promise<RenderedApp> {
  const { journal, device } = await createTestJournal();
  const [{ value: color }] = CATEGORY_COLORS;
  const { id: categoryId } = await journal.categories.createCategory({ name: 'Travel', color });
  await journal.categories.createCategory({ name: 'Work', color });
  await saveTestEntry(journal, { title: 'Night train', categoryId });
  await saveTestEntry(journal, { title: 'Loose thought' });
  return renderApp({ device, url });
}

async function renameWork(app: RenderedApp, name: string): Promise<void> {
  await pressButton(app, 'Options for Work');
  await pressButton(app, 'Rename or recolour');
  await app.user.paste(await screen.findByLabelText('Name'), name);
  await pressButton(app, 'Save');
}

it('adds the first category from the empty state, in the chosen colour', async () => {
  const app = await renderApp({ url: '/categories' });
  const color = CATEGORY_COLORS[3];

  await pressButton(app, 'Add a category');
  await app.user.type(await screen.findByLabelText('Name'), 'Dreams');
  await app.user.press(screen.getByRole('radio', { name: color.name }));
  await pressButton(app, 'Add');

  expect(await screen.findByRole('button', { name: 'Dreams, 0 entries' })).toBeOnTheScreen();
  expect(await app.journal.categories.listCategories()).toMatchObject([{ color: color.value }]);
});

it('suggests a colour that no category has', async () => {
  const app = await renderCategories();
  await screen.findByText('2 categories');

  await pressButton(app, 'New category');

  expect(await screen.findByRole('radio', { name: CATEGORY_COLORS[1].name })).toBeChecked();
});

it('renames a category', async () => {
  const app = await renderCategories();

  await renameWork(app, 'Office');

  expect(await screen.findByRole('button', { name: 'Office, 0 entries' })).toBeOnTheScreen();
});

it('refuses the name of another category', async () => {
  const app = await renderCategories();

  await renameWork(app, 'travel');

  expect(await screen.findByText('Category already exists')).toBeOnTheScreen();
});

it('keeps the typed name when storage is full', async () => {
  const app = await renderCategories();
  app.device.faults.isStorageFull = true;

  await renameWork(app, 'Office');

  expect(await screen.findByText('Not enough storage to save')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Office');
});

it('keeps a category when its deletion is cancelled', async () => {
  const app = await renderCategories();
  await pressButton(app, 'Options for Travel');
  await pressButton(app, 'Delete');
  await screen.findByText('Its 1 entry stays in your journal and becomes Uncategorized.');

  await pressButton(app, 'Cancel');

  expect(await app.journal.categories.listCategories()).toHaveLength(2);
});

it.each([
  ['Travel, 1 entry', /^Night train/, /^Loose thought/],
  ['Uncategorized, 1 entry', /^Loose thought/, /^Night train/],
])('opens the entries of the row "%s"', async (rowName, listedName, unlistedName) => {
  const app = await renderCategories();

  await pressButton(app, rowName);

  expect(await screen.findByRole('button', { name: listedName })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: unlistedName })).not.toBeOnTheScreen();
});

it('explains a link to a category that does not exist', async () => {
  await renderCategories('/category/unknown');

  expect(await screen.findByText('Category not found')).toBeOnTheScreen();
});
