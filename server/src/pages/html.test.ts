import fc from 'fast-check';
import { expect, test } from 'vitest';

import { html } from './html';

test('lets no value end an element or an attribute', () => {
  fc.assert(
    fc.property(fc.string(), (text) => !/[<>"']/.test(html`${text}`.markup)),
    { seed: 1 },
  );
});

test('inserts nested templates and lists, and skips absent values', () => {
  const items = ['a&b', 0].map((item) => html`<i>${item}</i>`);
  expect(html`${items}${null}${false}`.markup).toBe('<i>a&#38;b</i><i>0</i>');
});
