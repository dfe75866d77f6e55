import { render, screen } from '@testing-library/react-native';

import { Icon } from './icon';
import { ICON_GLYPHS } from './icon-glyphs';

test('an icon has the font’s full line height and still occupies a square', async () => {
  await render(<Icon name="add" size={20} />);

  const glyph = screen.getByText(ICON_GLYPHS.add, { includeHiddenElements: true });

  expect(glyph).toHaveStyle({ width: 20, lineHeight: 24, height: 24, marginVertical: -2 });
});
