import { readdir } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { parseArgs } from 'node:util';

import { chromium, type Page } from '@playwright/test';
import { localeSchema } from '@yonkoma/domain/common/locales';
import { z } from 'zod';

import { findChromium } from '../../test/e2e/support/chromium';
import { startPreview } from '../../test/e2e/support/export-preview';
import { startConsole } from '../console/start-console';
import { seedWorkspace } from '../seed/seed-workspace';
import { startTemporaryServer } from '../temporary-server';
import {
  type CaptureOptions,
  captureScene,
  createPhone,
  getScreenshotPath,
  getVariantName,
  THEME_NAMES,
} from './capture-scene';
import { SCREENSHOTS_PER_SHEET, writeContactSheet } from './contact-sheet';
import { isReadmeScene, writeReadmeImages } from './readme-images';
import type { Scene } from './scene';

const SCENE_DIRECTORY = join(import.meta.dirname, 'scenes');
const TIME_ZONE = 'Asia/Tokyo';

function parseOptions(knownAreas: string[]) {
  const { values } = parseArgs({
    options: {
      area: { type: 'string', default: knownAreas.join() },
      scene: { type: 'string', default: '' },
      theme: { type: 'string', default: THEME_NAMES.join() },
      locale: { type: 'string', default: 'en' },
      width: { type: 'string', default: '390' },
      'font-scale': { type: 'string', default: '1' },
      output: { type: 'string', default: 'screenshots' },
      readme: { type: 'boolean', default: false },
    },
  });
  const themeNames = z.enum(THEME_NAMES).array().parse(values.theme.split(','));
  const locales = localeSchema.array().parse(values.locale.split(','));
  return {
    areas: z.enum(knownAreas).array().parse(values.area.split(',')),
    scenePattern: new RegExp(values.scene),
    isForReadme: values.readme,
    variants: themeNames.flatMap((themeName) => locales.map((locale) => ({ themeName, locale }))),
    width: z.coerce.number().int().min(280).parse(values.width),
    fontScale: z.coerce.number().positive().parse(values['font-scale']),
    outputDirectory: values.output,
  };
}

async function writeContactSheets(
  page: Page,
  area: string,
  scenes: Scene[],
  { variants, outputDirectory, width }: CaptureOptions,
): Promise<void> {
  const screenshots = variants.flatMap((variant) =>
    scenes.map(({ name }) => ({
      caption: `${name} · ${getVariantName(variant)}`,
      path: getScreenshotPath(outputDirectory, area, name, variant),
    })),
  );
  for (let start = 0; start < screenshots.length; start += SCREENSHOTS_PER_SHEET) {
    const path = join(outputDirectory, `${area}-${start / SCREENSHOTS_PER_SHEET + 1}.png`);
    const sheetScreenshots = screenshots.slice(start, start + SCREENSHOTS_PER_SHEET);
    await writeContactSheet(page, sheetScreenshots, width, path);
    console.log(`contact sheet: ${path}`);
  }
}

async function main(): Promise<void> {
  const knownAreas = (await readdir(SCENE_DIRECTORY)).map((fileName) => basename(fileName, '.ts'));
  const { areas, scenePattern, isForReadme, ...settings } = parseOptions(knownAreas);
  const preview = await startPreview();
  const browser = await chromium.launch({ executablePath: findChromium() });
  const server = await startTemporaryServer();
  const devConsole = await startConsole(server);
  let problemCount = 0;
  try {
    const options = {
      ...settings,
      phone: await createPhone(browser, settings.width, TIME_ZONE),
      server,
      sample: await seedWorkspace(server, TIME_ZONE),
      previewUrl: preview.url,
      consoleUrl: devConsole.url,
    };
    const sheetPage = await browser.newPage();
    for (const area of areas) {
      const { scenes } = (await import(`./scenes/${area}.ts`)) as { scenes: Scene[] };
      const selectedScenes = scenes.filter(({ name }) =>
        isForReadme ? isReadmeScene(area, name) : scenePattern.test(name),
      );
      for (const scene of selectedScenes) {
        const problems = await captureScene(area, scene, options);
        console.log([`${area}/${scene.name}`, ...problems].join('\n  '));
        problemCount += problems.length;
      }
      if (!isForReadme) await writeContactSheets(sheetPage, area, selectedScenes, options);
    }
    if (isForReadme) await writeReadmeImages(sheetPage, options);
  } finally {
    await browser.close();
    await devConsole.close();
    await server.close();
    preview.close();
  }
  console.log(`problems: ${problemCount}`);
  process.exitCode = problemCount > 0 ? 1 : 0;
}

void main();
