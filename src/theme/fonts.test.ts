import { createTheme } from './theme';
import { FONT_FAMILIES } from './typography';

test.each([
  ['cyrillic', { fontFamily: FONT_FAMILIES.bold }],
  ['japanese', { fontWeight: '700' }],
  ['devanagari', { fontWeight: '700' }],
])('bold %s text has the font %p', (script, expected) => {
  expect(createTheme('light', script).fonts.bold).toEqual(expected);
});

test.each([
  ['japanese', FONT_FAMILIES.display],
  ['han', undefined],
  ['arabic', undefined],
])('a manga heading in %s has the family %p', (script, expected) => {
  expect(createTheme('manga', script).fonts.display.fontFamily).toBe(expected);
});

test.each(['light', 'manga'])('the %s theme does not space out joined letters', (themeName) => {
  const tokens = Object.values(createTheme(themeName, 'arabic').typography);
  expect(tokens.filter(({ letterSpacing }) => letterSpacing)).toEqual([]);
});

test('Thai lines are taller, for their stacked marks', () => {
  const getLineHeight = (script) => createTheme('light', script).typography.tabLabel.lineHeight;
  expect(getLineHeight('thai')).toBeGreaterThan(getLineHeight('latin'));
});

test('in Japanese, only large manga headings use the display font', () => {
  const { screenTitle, section } = createTheme('manga', 'japanese').typography;
  expect([screenTitle.weight, section.weight]).toEqual(['display', 'extrabold']);
});
