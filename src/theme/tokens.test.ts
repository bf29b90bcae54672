import { DESTINATION_MARKS } from './destination-marks';
import { palettes, TONES } from './tokens';

const TEXT_CONTRAST = 4.5;
const GRAPHIC_CONTRAST = 3;

/** WCAG 2 relative luminance of `#rrggbb`. */
function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...colors) {
  const [darker, lighter] = colors.map(getLuminance).sort((first, second) => first - second);
  return (lighter + 0.05) / (darker + 0.05);
}

const listPairs = (foregrounds, backgrounds) =>
  foregrounds.flatMap((foreground) => backgrounds.map((background) => [foreground, background]));

const TEXT_PAIRS = [
  ...listPairs(
    ['text', 'textSecondary', 'accentText', 'danger', 'warning', 'success', 'progress'],
    ['background', 'surface', 'accentSurface'],
  ),
  ...listPairs(['textTertiary'], ['background']),
  ...listPairs(['onFill'], ['accentFill', 'dangerFill']),
  ...Object.values(TONES).map(({ text, fill }) => [text, fill]),
];
const GRAPHIC_PAIRS = listPairs(
  ['borderStrong', 'accent', 'stageDraft', 'stageReview', 'stageScheduled', 'stageResults'],
  ['background'],
);

test('getContrast gives the reference ratios', () => {
  expect(getContrast('#000000', '#ffffff')).toBeCloseTo(21);
  expect(getContrast('#767676', '#ffffff')).toBeCloseTo(4.54);
});

describe.each(Object.entries(palettes))('the %s palette', (_name, palette) => {
  const findPairsBelow = (pairs, minimum) =>
    pairs.filter(
      ([foreground, background]) => getContrast(palette[foreground], palette[background]) < minimum,
    );

  test('text has AA contrast on each of its fills', () => {
    expect(findPairsBelow(TEXT_PAIRS, TEXT_CONTRAST)).toEqual([]);
  });

  test('graphics have AA contrast on the background', () => {
    expect(findPairsBelow(GRAPHIC_PAIRS, GRAPHIC_CONTRAST)).toEqual([]);
  });
});

test('each network mark has AA contrast on its tile', () => {
  const weakMarks = Object.values(DESTINATION_MARKS).filter(
    (mark) =>
      getContrast(palettes.light.onFill, mark.color) <
      (mark.letters ? TEXT_CONTRAST : GRAPHIC_CONTRAST),
  );
  expect(weakMarks).toEqual([]);
});
