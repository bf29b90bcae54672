import { join } from 'node:path';

import type { Page } from '@playwright/test';

import { type CaptureOptions, getScreenshotPath } from './capture-scene';
import { writeContactSheet } from './contact-sheet';

const IMAGE_DIRECTORY = join(import.meta.dirname, '../../docs/images');

/** The name of the scene that each area contributes, from left to right. */
const SCENE_NAMES: Record<string, string> = {
  campaigns: 'list',
  editor: 'changes',
  planning: 'month',
  publishing: 'queue',
};

const IMAGE_THEMES = { 'standard.png': 'light', 'manga.png': 'manga' } as const;

export function isReadmeScene(area: string, sceneName: string): boolean {
  return SCENE_NAMES[area] === sceneName;
}

/** Writes the README's pictures from the screenshots in `outputDirectory`. */
export async function writeReadmeImages(
  page: Page,
  { outputDirectory, width }: CaptureOptions,
): Promise<void> {
  for (const [fileName, themeName] of Object.entries(IMAGE_THEMES)) {
    const screenshots = Object.entries(SCENE_NAMES).map(([area, sceneName]) => ({
      path: getScreenshotPath(outputDirectory, area, sceneName, { themeName, locale: 'en' }),
    }));
    await writeContactSheet(page, screenshots, width, join(IMAGE_DIRECTORY, fileName));
  }
}
