import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

export const SCREENSHOTS_PER_SHEET = 5;

export interface Screenshot {
  caption?: string;
  path: string;
}

const STYLE = `
  body { display: inline-flex; gap: 20px; margin: 0; padding: 20px; background: #e2e5ea; }
  figure { margin: 0; }
  figcaption { margin: 0 0 10px 12px; font: 600 17px system-ui, sans-serif; color: #111827; }
  img { display: block; border-radius: 36px; box-shadow: 0 0 0 1px #c9ced6; }`;

/** Writes `screenshots` side by side, each `width` points wide, as one picture. */
export async function writeContactSheet(
  page: Page,
  screenshots: Screenshot[],
  width: number,
  path: string,
): Promise<void> {
  const figures = await Promise.all(
    screenshots.map(async (screenshot) => {
      const source = `data:image/png;base64,${await readFile(screenshot.path, 'base64')}`;
      const caption = screenshot.caption ? `<figcaption>${screenshot.caption}</figcaption>` : '';
      return `<figure>${caption}<img width="${width}" src="${source}"></figure>`;
    }),
  );
  await page.setViewportSize({ width: (width + 20) * screenshots.length + 20, height: 960 });
  await page.setContent(`<!doctype html><style>${STYLE}</style>${figures.join('')}`);
  await page.locator('body').screenshot({ path });
}
