import path from 'node:path';

import type { FileChooser, Locator, Page } from '@playwright/test';

import type {} from '../../dev/preview-controls';
import type { PreviewOptions } from '../../dev/preview-options';

const SAMPLE_PHOTO_DIRECTORY = path.join(__dirname, '../../dev/sample/photos');
const STARTUP_TIMEOUT_MS = 90_000;

type ChosenFiles = Parameters<FileChooser['setFiles']>[0];

/** Does to the preview what a person or the operating system does to the app on a phone. */
export class PreviewDriver {
  constructor(private readonly page: Page) {}

  /** Loads `route` and waits for the first screen. Options and data persist for the whole test. */
  async open(route = '/', options: Partial<PreviewOptions> = {}): Promise<void> {
    const query = new URLSearchParams(options).toString();
    const separator = route.includes('?') ? '&' : '?';
    await this.page.goto(query ? `${route}${separator}${query}` : route);
    await this.waitForFirstScreen();
  }

  /** Reloads at Home, as when the app is killed and launched again. */
  async restart(): Promise<void> {
    await this.open('/');
  }

  /** Changes options, such as `storage`, while the app runs. */
  async updateOptions(changes: Partial<PreviewOptions>): Promise<void> {
    await this.page.evaluate((options) => window.inkfoldPreview.updateOptions(options), changes);
  }

  async sendToBackground(): Promise<void> {
    await this.setVisibilityState('hidden');
  }

  async bringToForeground(): Promise<void> {
    await this.setVisibilityState('visible');
  }

  /** Presses `button` and answers the file chooser that it opens. */
  async chooseFiles(button: Locator, files: ChosenFiles): Promise<void> {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), button.click()]);
    await chooser.setFiles(files);
  }

  /** `photoNames` are the files of dev/sample/photos without their extension. */
  async choosePhotos(button: Locator, photoNames: readonly string[]): Promise<void> {
    await this.chooseFiles(button, photoNames.map(getSamplePhotoPath));
  }

  isCaptureBlocked(): Promise<boolean> {
    return this.page.evaluate(() => window.inkfoldPreview.isCaptureBlocked);
  }

  getSystemSettingsOpenCount(): Promise<number> {
    return this.page.evaluate(() => window.inkfoldPreview.systemSettingsOpenCount);
  }

  /** The raw bytes of the database and its rollback journal, decoded as UTF-8. */
  readDatabaseText(): Promise<string> {
    return this.page.evaluate(async () => {
      const root = await navigator.storage.getDirectory();
      const directory = await root.getDirectoryHandle('expo-sqlite');
      let text = '';
      for await (const handle of directory.values()) {
        if (handle.kind === 'file') text += await (await handle.getFile()).text();
      }
      return text;
    });
  }

  private async waitForFirstScreen(): Promise<void> {
    const startupError = this.page.locator('#startup-error');
    const firstElement = this.page.locator('#root [role]').or(startupError).first();
    await firstElement.waitFor({ state: 'attached', timeout: STARTUP_TIMEOUT_MS });
    const [errorMessage] = await startupError.allTextContents();
    if (errorMessage) throw new Error(errorMessage);
  }

  // react-native-web derives AppState from the document's visibility.
  private async setVisibilityState(state: DocumentVisibilityState): Promise<void> {
    await this.page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, state);
  }
}

export function getSamplePhotoPath(photoName: string): string {
  return path.join(SAMPLE_PHOTO_DIRECTORY, `${photoName}.jpg`);
}
