/* global jest */
// Skia's own Jest mock, which draws real pixels with CanvasKit, plus the canvas font. Jest replaces
// an imported asset with a number, so `loadData` reads the app's only Skia asset from disk.
jest.mock('@shopify/react-native-skia', () => {
  const { readFileSync } = require('node:fs');
  const skia = require('@shopify/react-native-skia/lib/module/mock').Mock(global.CanvasKit);
  const fontPath = require.resolve('@expo-google-fonts/caveat/600SemiBold/Caveat_600SemiBold.ttf');
  return {
    ...skia,
    loadData: async (_asset, createFromData) =>
      createFromData(skia.Skia.Data.fromBytes(new Uint8Array(readFileSync(fontPath)))),
  };
});
