import { expect, test } from '@playwright/test';

import { findLayoutProblems } from '../../dev/screenshots/audit-page';

test('the screenshot audit reports faults and ignores text that is hidden on purpose', async ({
  page,
}) => {
  await page.setContent(`
    <div style="width: 30px; overflow: hidden">Clipped</div>
    <div style="width: 30px; overflow: hidden; text-overflow: ellipsis">Shortened</div>
    <div style="height: 8px; overflow-y: auto">Scrolled</div>
    <div style="height: 8px; overflow: hidden; touch-action: none">Locked</div>
    <div style="width: 30px; overflow-wrap: break-word">Tomorrow</div>
    <div style="height: 0">Lower</div><div>Upper</div>
    <div style="height: 0">Covered</div><div style="position: relative; background: white; pointer-events: none">Opaque</div>
    <button></button><button aria-label="Labelled"></button>`);

  expect(await page.evaluate(findLayoutProblems)).toEqual([
    'clipped text: "Clipped"',
    'broken word: "Tomorrow"',
    'overlapping text: "Lower" and "Upper"',
    'unlabelled control: <button></button>',
  ]);
});
