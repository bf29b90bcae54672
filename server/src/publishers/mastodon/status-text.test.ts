import { expect, test } from 'vitest';

import { isRenderingOf } from './status-text';

test.each([
  ['bring <friends> & "family"', '<p>bring &lt;friends&gt; &amp; &quot;family&quot;</p>'],
  ['One\r\ntwo\n\nthree ', '<p>One<br />two</p><p>three</p>'],
  [
    'Hi @Theo@social.example.',
    '<p>Hi <span class="h-card"><a href="https://social.example/@theo">@<span>theo</span></a></span>.</p>',
  ],
  [
    '#coffee',
    '<p><a href="https://social.example/tags/coffee" rel="tag">#<span>coffee</span></a></p>',
  ],
  [
    'https://emberlark.example/winter?a=1&b=2',
    '<p><a href="x"><span class="invisible">https://</span><span class="ellipsis">emberlark.example/win</span><span class="invisible">ter?a=1&amp;b=2</span></a></p>',
  ],
])('recognizes the rendering of %j', (text, html) => {
  expect(isRenderingOf(html, text)).toBe(true);
});

test('tells apart texts that differ only in an emoji', () => {
  expect(isRenderingOf('<p>Open ☕</p>', 'Open 🥐')).toBe(false);
});
