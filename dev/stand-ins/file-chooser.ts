interface FileChooserOptions {
  /** The `accept` attribute of a file input, such as "image/*". */
  readonly accept: string;
  readonly multiple: boolean;
}

/** Opens the browser's file chooser. Resolves to an empty array when it is cancelled. */
export function chooseFiles(options: FileChooserOptions): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', ...options });
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve(Array.from(input.files ?? [])));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}
