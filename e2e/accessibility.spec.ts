import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { emulateFontScale } from './support/font-scale';
import { getButton } from './support/locators';
import { SCREEN_SEQUENCES } from './support/screen-sequences';
import { PHONES } from './support/screenshot-variants';

const MIN_TOUCH_SIZE = 44;
const CONTROL_SELECTOR = [
  'input',
  'textarea',
  ...['button', 'link', 'tab', 'radio', 'checkbox', 'switch'].map((role) => `[role="${role}"]`),
].join(', ');

/**
 * The sheet handle reaches 44 pt through `hitSlop`. Canvas elements have the size that the user
 * gave them. LOOK.md explains the month rows of Moods.
 */
const SMALL_CONTROL_NAMES =
  /^(Close sheet$|Text: |Drawing|(Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)\w*, \d+ entr)/;

interface Control {
  readonly name: string;
  readonly width: number;
  readonly height: number;
}

/** The controls that a screen reader can reach, with their layout size before any transform. */
function listControls(page: Page): Promise<Control[]> {
  return page.locator(CONTROL_SELECTOR).evaluateAll((elements: HTMLElement[]) =>
    elements
      .filter((element) => !element.closest('[inert], [aria-hidden="true"]'))
      .map((element) => ({
        name: element.ariaLabel ?? element.innerText,
        width: element.offsetWidth,
        height: element.offsetHeight,
      })),
  );
}

/** An icon is a private-use character, so a control with only an icon has no letter or digit. */
function isUnnamed({ name }: Control): boolean {
  return !/[\p{L}\p{N}]/u.test(name);
}

function isTooSmall({ name, width, height }: Control): boolean {
  return Math.min(width, height) < MIN_TOUCH_SIZE && !SMALL_CONTROL_NAMES.test(name);
}

/** The words that wrap in the middle, because their box is too narrow. */
function listBrokenWords(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const brokenWords: string[] = [];
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      for (const { 0: word, index } of node.textContent?.matchAll(/\p{L}+/gu) ?? []) {
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        const lineTops = new Set(Array.from(range.getClientRects(), ({ top }) => top));
        if (lineTops.size > 1) brokenWords.push(word);
      }
    }
    return brokenWords;
  });
}

test.use({ viewport: PHONES.small.viewport });

for (const [sequenceName, visitScreens] of Object.entries(SCREEN_SEQUENCES)) {
  test(`each control of ${sequenceName} has a name and a 44 pt target`, async ({
    page,
    preview,
    touch,
  }) => {
    test.slow();

    async function checkControls(screenName: string): Promise<void> {
      const controls = await listControls(page);
      expect.soft(controls, `controls of ${screenName}`).not.toEqual([]);
      expect.soft(controls.filter(isUnnamed), `unnamed controls of ${screenName}`).toEqual([]);
      expect.soft(controls.filter(isTooSmall), `small controls of ${screenName}`).toEqual([]);
    }

    await visitScreens({ page, preview, touch, onScreen: checkControls });
  });
}

test('no word in the tabs is split with text at 200%', async ({ page, preview, touch }) => {
  test.slow();
  await emulateFontScale(page, 2);

  async function checkWords(screenName: string): Promise<void> {
    expect.soft(await listBrokenWords(page), `broken words of ${screenName}`).toEqual([]);
  }

  await SCREEN_SEQUENCES['the tabs']({ page, preview, touch, onScreen: checkWords });
});

test('only the selected tab can be reached by a screen reader', async ({ page, preview }) => {
  await preview.open();
  await getButton(page, 'New entry').waitFor();

  await page.getByRole('tab', { name: 'Search' }).click();
  await page.getByRole('searchbox').waitFor();

  expect((await listControls(page)).map(({ name }) => name)).toEqual([
    ...['Search', 'Titles & tags', 'In the text'],
    ...['Home', 'Calendar', 'Search', 'Categories', 'Settings'],
  ]);
});

test('the editor is read from top to bottom', async ({ page, preview }) => {
  await preview.open('/editor/new');

  await expect(page.locator('#root')).toMatchAriaSnapshot(`
    - button "Back"
    - heading "New entry"
    - button "Save"
    - textbox "Title"
    - 'button "Date: Today"'
    - button "Category"
    - button "Weather"
    - radiogroup "Mood"
    - textbox "Tags"
    - textbox "Body"
    - button "Open canvas"
    - toolbar "Entry tools":
      - button "Add photos"
      - button "Draw"
      - switch "Protect" [checked=false]
      - button "More"
  `);
});
