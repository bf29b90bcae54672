import { LOCALES } from '@yonkoma/domain/common/locales';

import { searchLanguages } from './languages';

describe('searchLanguages', () => {
  test('an empty search lists every language', () => {
    expect(searchLanguages('').sort()).toEqual([...LOCALES].sort());
  });

  test.each([
    ['日本', ['ja']],
    [' cestina ', ['cs']],
    ['РУС', ['ru']],
    ['chinese', ['zh-Hans', 'zh-Hant']],
    ['klingon', []],
  ])('"%s" finds %p', (search, expected) => {
    expect(searchLanguages(search)).toEqual(expected);
  });
});

describe('the language at launch', () => {
  /** Loads the app's modules anew, on a phone set to `languageTag`. */
  async function launchApp(languageTag, storedSettings = null) {
    jest.resetModules();
    jest.doMock('expo-localization', () => ({ getLocales: () => [{ languageTag }] }));
    const storage = jest.requireMock('@react-native-async-storage/async-storage');
    if (storedSettings) await storage.setItem('settings', storedSettings);
    const { i18n } = jest.requireActual('./i18n');
    const { useSettingsStore } = jest.requireActual('@/store/settings');
    await useSettingsStore.persist.rehydrate();
    return { i18n, settings: useSettingsStore.getState(), storage };
  }

  test("is the phone's", async () => {
    const { i18n } = await launchApp('zh-TW');
    expect(i18n.locale).toBe('zh-Hant');
  });

  test('follows a change on the phone while the user has chosen none', async () => {
    const { settings, storage } = await launchApp('de-AT');
    settings.setTheme('manga');

    const { i18n } = await launchApp('fi-FI', await storage.getItem('settings'));
    expect(i18n.locale).toBe('fi');
  });

  test("is the user's choice once there is one", async () => {
    const { settings, storage } = await launchApp('de-AT');
    settings.setLocale('ja');

    const { i18n } = await launchApp('de-AT', await storage.getItem('settings'));
    expect(i18n.locale).toBe('ja');
  });

  test('is the only one whose catalog is evaluated', async () => {
    const evaluatedLocales = [];
    for (const locale of LOCALES) {
      jest.doMock(`../../locale/${locale}/messages.po`, () => {
        evaluatedLocales.push(locale);
        return { messages: {} };
      });
    }
    await launchApp('th-TH');
    expect(evaluatedLocales).toEqual(['th']);
  });
});
