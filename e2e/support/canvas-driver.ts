import type { Locator, Page } from '@playwright/test';

import { getButton } from './locators';
import type { PreviewDriver } from './preview-driver';
import { getPoint, type Point } from './touch-driver';

const PAGE_WIDTH = 1000;
const PAGE_HEIGHT = 1414;

export interface ElementBox {
  readonly centerX: number;
  readonly centerY: number;
  readonly width: number;
  readonly height: number;
}

/** Operates the canvas editor. Coordinates are in page units. */
export class CanvasDriver {
  readonly pageArea: Locator;
  readonly textBox: Locator;

  constructor(private readonly page: Page) {
    this.pageArea = page.getByRole('img', { name: 'Canvas page' });
    this.textBox = page.getByRole('textbox', { name: 'Text box' });
  }

  getButton(name: string | RegExp): Locator {
    return getButton(this.page, name);
  }

  async pressButton(name: string | RegExp): Promise<void> {
    await this.getButton(name).click();
  }

  async chooseOption(name: string): Promise<void> {
    await this.page.getByRole('radio', { name, exact: true }).click();
  }

  /** Opens the canvas from the entry's form, and waits for the screen transition to end. */
  async open(): Promise<void> {
    await this.pressButton(/^Open canvas/);
    await this.pageArea.click({ trial: true });
  }

  /** Saves an untitled entry, restarts the app and opens the entry from Home. */
  async saveAndReopenEntry(preview: PreviewDriver): Promise<void> {
    await this.pressButton('Done');
    await this.pressButton('Save');
    await this.page.getByText('Entry saved').waitFor();
    await preview.restart();
    await this.page
      .getByRole('button')
      .filter({ hasText: /Canvas|Hello/ })
      .click();
  }

  getScreenPoint(x: number, y: number): Promise<Point> {
    return getPoint(this.pageArea, x / PAGE_WIDTH, y / PAGE_HEIGHT);
  }

  async tapPage(x: number, y: number): Promise<void> {
    const point = await this.getScreenPoint(x, y);
    await this.page.touchscreen.tap(point.x, point.y);
  }

  /** The new box is selected afterwards. */
  async addText(text: string, x: number, y: number): Promise<void> {
    await this.pressButton('Text');
    await this.tapPage(x, y);
    await this.textBox.fill(text);
    await this.pressButton('Finish text');
  }

  async addPage(paperName: string): Promise<void> {
    await this.pressButton('Add page');
    await this.pressButton('Paper');
    await this.chooseOption(paperName);
  }

  /** The element's box before rotation, in whole page units. */
  async getElementBox(element: Locator): Promise<ElementBox> {
    const pageBox = await this.pageArea.boundingBox();
    if (!pageBox) throw new Error('The canvas page has no bounding box');
    const scale = pageBox.width / PAGE_WIDTH;
    const center = await getPoint(element);
    const size = await element.evaluate((node) => {
      const { width, height } = getComputedStyle(node);
      return { width: parseFloat(width), height: parseFloat(height) };
    });
    return {
      centerX: Math.round((center.x - pageBox.x) / scale),
      centerY: Math.round((center.y - pageBox.y) / scale),
      width: Math.round(size.width / scale),
      height: Math.round(size.height / scale),
    };
  }

  /** The colour on screen at `point`, as `#RRGGBB`. */
  async readScreenColor(point: Point): Promise<string> {
    const picture = await this.page.screenshot({ clip: { ...point, width: 1, height: 1 } });
    return this.page.evaluate(async (bytes) => {
      const bitmap = await createImageBitmap(new Blob([new Uint8Array(bytes)]));
      const context = new OffscreenCanvas(1, 1).getContext('2d');
      context?.drawImage(bitmap, 0, 0);
      const channels = Array.from(context?.getImageData(0, 0, 1, 1).data.slice(0, 3) ?? []);
      const digits = channels.map((channel) => channel.toString(16).padStart(2, '0'));
      return `#${digits.join('').toUpperCase()}`;
    }, Array.from(picture));
  }

  async readPageColor(x: number, y: number): Promise<string> {
    return this.readScreenColor(await this.getScreenPoint(x, y));
  }
}
