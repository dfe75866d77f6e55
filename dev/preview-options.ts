import { z } from 'zod';

const STORAGE_KEY = 'previewOptions';

/** The query parameters of the preview, described in docs/preview.md. */
const previewOptionsSchema = z.object({
  journal: z.enum(['empty', 'sample', 'large']).catch('empty'),
  photoPermission: z.enum(['granted', 'denied']).catch('granted'),
  storage: z.enum(['available', 'full']).catch('available'),
  content: z.enum(['intact', 'damaged']).catch('intact'),
  keyDerivation: z.enum(['native', 'javascript']).catch('native'),
  database: z.enum(['normal', 'slow', 'failing', 'newer', 'unreadable']).catch('normal'),
});

export type PreviewOptions = z.infer<typeof previewOptionsSchema>;

export function getPreviewOptions(): PreviewOptions {
  return previewOptionsSchema.parse(JSON.parse(sessionStorage.getItem(STORAGE_KEY) ?? '{}'));
}

/** The options last as long as the browser tab, because the router rewrites the URL. */
export function updatePreviewOptions(changes: Partial<PreviewOptions>): void {
  const options = previewOptionsSchema.parse({ ...getPreviewOptions(), ...changes });
  sessionStorage.setItem(STORAGE_KEY, JSON.stringify(options));
}

/** Stores the options of the URL and removes them from it, so that no route receives them. */
export function consumeUrlOptions(): void {
  const url = new URL(location.href);
  updatePreviewOptions(Object.fromEntries(url.searchParams));
  for (const name of Object.keys(previewOptionsSchema.shape)) url.searchParams.delete(name);
  history.replaceState(null, '', url);
}
