import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { useSettingsStore } from '@/store/settings';
import { palettes } from '@/theme/tokens';
import { FONT_FAMILIES } from '@/theme/typography';

import { pressButton, renderApp } from '../support/render-app';

// Jest has no layout engine; test/e2e/check-12-manga-theme.spec.ts measures the positions.

const getRoot = () => screen.getByTestId('theme-root', { includeHiddenElements: true });

async function chooseTheme(name) {
  const option = await screen.findByRole('radio', { name });
  await act(async () => fireEvent.press(option));
}

async function openSettings() {
  const app = await renderApp({ demoRole: 'owner' });
  await app.navigate('Settings');
}

test('acceptance check 12: the manga theme mirrors the layout and applies its styling', async () => {
  await openSettings();
  expect(getRoot()).toHaveStyle({ direction: 'ltr' });

  await chooseTheme('Manga');
  expect(getRoot()).toHaveStyle({ direction: 'rtl', backgroundColor: palettes.manga.background });
  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
    fontFamily: FONT_FAMILIES.display,
  });

  await pressButton('Back');
  const [newIdeaButton] = await screen.findAllByRole('button', { name: 'New idea' });
  expect(newIdeaButton).toHaveStyle({
    backgroundColor: palettes.manga.accentFill,
    borderRadius: 0,
    borderWidth: 2,
  });
});

test('the standard theme restores left-to-right', async () => {
  await openSettings();
  await chooseTheme('Manga');
  await chooseTheme('Standard');

  expect(getRoot()).toHaveStyle({ direction: 'ltr', backgroundColor: palettes.light.background });
});

test('a right-to-left language mirrors the standard theme', async () => {
  await renderApp();
  await pressButton('Language');
  const option = await screen.findByRole('radio', { name: 'العربية' });
  await act(async () => fireEvent.press(option));

  expect(getRoot()).toHaveStyle({ direction: 'rtl', backgroundColor: palettes.light.background });
});

test('stored settings that are not valid leave the current ones', async () => {
  await AsyncStorage.setItem(
    'settings',
    JSON.stringify({ state: { theme: 'sepia', locale: 'xx' }, version: 0 }),
  );
  await useSettingsStore.persist.rehydrate();

  expect(useSettingsStore.getState()).toMatchObject({ theme: 'standard', locale: 'en' });
});
