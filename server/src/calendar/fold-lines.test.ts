import fc from 'fast-check';
import { foldLines as foldLinesWithLibrary } from 'ical-generator';
import { expect, test } from 'vitest';

import { foldLines } from './fold-lines';

test('lines are folded where ical-generator folds them', () => {
  const texts = fc
    .array(fc.constantFrom('a', ' ', 'é', '新', '😀'), { maxLength: 120, size: 'max' })
    .map((characters) => `BEGIN:VEVENT\r\nSUMMARY:${characters.join('')}\r\n`);

  fc.assert(
    fc.property(texts, (text) => {
      expect(foldLines(text)).toBe(foldLinesWithLibrary(text));
    }),
    { seed: 1 },
  );
});
