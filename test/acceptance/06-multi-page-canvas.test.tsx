import { renderApp, restartApp } from '../support/render-app';

import { fireEvent, screen } from '@testing-library/react-native';

import { dragPage, openCanvas } from '../support/canvas-driver';
import { fillField, saveEntry } from '../support/editor-driver';
import { chooseOption, pressButton } from '../support/screen-steps';

test('pages show in their new order with their paper colours', async () => {
  const app = await renderApp({ url: '/editor/new' });
  await fillField('Title', 'Three pages');
  await openCanvas(app);
  await pressButton(app, 'Paper');
  await chooseOption(app, 'Mint');
  for (const paperName of ['Sky', 'Kraft']) {
    await pressButton(app, 'Add page');
    await chooseOption(app, paperName);
  }

  await dragPage(app, 2, 0);
  await pressButton(app, 'Done');
  const { id } = await saveEntry(app);
  await restartApp(app, `/entry/${id}`);

  const expectedNames = ['Page 1, kraft paper', 'Page 2, mint paper', 'Page 3, sky paper'];
  for (const [pageIndex, name] of expectedNames.entries()) {
    await fireEvent(await screen.findByTestId('pager'), 'pageIndexChange', pageIndex);
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  }
});
