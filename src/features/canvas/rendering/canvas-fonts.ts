import { loadData, Skia, type SkTypefaceFontProvider } from '@shopify/react-native-skia';
import { useEffect, useState } from 'react';

import { FONT_FAMILIES, HANDWRITING_FONT_ASSET } from '@/shared/theme/fonts';

export type CanvasFonts = SkTypefaceFontProvider;

let fontsPromise: Promise<CanvasFonts> | null = null;
let loadedFonts: CanvasFonts | null = null;

async function createFonts(): Promise<CanvasFonts> {
  // If the typeface fails to load, Paragraph falls back to the system fonts and text stays legible.
  const typeface = await loadData(HANDWRITING_FONT_ASSET, (data) =>
    Skia.Typeface.MakeFreeTypeFaceFromData(data),
  ).catch(() => null);
  const fonts = Skia.TypefaceFontProvider.Make();
  if (typeface !== null) fonts.registerFont(typeface, FONT_FAMILIES.handwriting);
  loadedFonts = fonts;
  return fonts;
}

export function loadCanvasFonts(): Promise<CanvasFonts> {
  fontsPromise ??= createFonts();
  return fontsPromise;
}

/** Null until the first load has finished. */
export function useCanvasFonts(): CanvasFonts | null {
  const [fonts, setFonts] = useState(loadedFonts);
  useEffect(() => {
    if (fonts === null) void loadCanvasFonts().then(setFonts);
  }, [fonts]);
  return fonts;
}
