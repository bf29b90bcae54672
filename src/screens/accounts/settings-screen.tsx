import { useLingui } from '@lingui/react/macro';
import type { Theme, UpdateProfileInput } from '@yonkoma/domain/accounts/schemas';
import type { Locale } from '@yonkoma/domain/common/locales';

import { AccountSection } from '@/components/accounts/account-section';
import { DemoSection } from '@/components/accounts/demo-section';
import { LanguageSheet } from '@/components/appearance/language-sheet';
import { ThemePicker } from '@/components/appearance/theme-picker';
import {
  Header,
  Note,
  Row,
  Screen,
  ScrollArea,
  Section,
  showToast,
  useSheet,
} from '@/components/ui';
import { useIsDemo, useSession } from '@/contexts/session';
import { useOptionalWorkspace } from '@/contexts/workspace';
import { useUpdateProfileMutation } from '@/hooks/mutation/accounts';
import { LANGUAGES } from '@/i18n/languages';
import type { ScreenProps } from '@/navigation/param-lists';
import { useSettingsStore } from '@/store/settings';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useLingui();
  const user = useSession((state) => state.user);
  const isDemo = useIsDemo();
  const hasWorkspace = useOptionalWorkspace() !== null;
  const { theme, setTheme, locale, setLocale } = useSettingsStore();
  const updateProfileMutation = useUpdateProfileMutation();
  const languageSheet = useSheet();

  function saveToAccount(preferences: UpdateProfileInput) {
    if (!user) return;
    updateProfileMutation.mutate(preferences, {
      onError: () => showToast(t`Changed on this phone only.`),
    });
  }

  function changeTheme(nextTheme: Theme) {
    setTheme(nextTheme);
    saveToAccount({ theme: nextTheme });
  }

  function changeLocale(nextLocale: Locale) {
    setLocale(nextLocale);
    saveToAccount({ locale: nextLocale });
  }

  return (
    <Screen>
      <Header title={t`Settings`} />
      <ScrollArea className="pb-4">
        <ThemePicker value={theme} onChange={changeTheme} />
        <Section>
          <Row
            title={t`Language`}
            icon="language-outline"
            value={LANGUAGES[locale].nativeName}
            onPress={languageSheet.open}
          />
          {hasWorkspace && (
            <Row
              title={t`Notifications`}
              icon="notifications-outline"
              onPress={() => navigation.navigate('NotificationSettings')}
            />
          )}
        </Section>
        {user && hasWorkspace && (
          <Note text={t`Failures always send you a notification and an e-mail.`} />
        )}
        {user && <AccountSection user={user} />}
        {isDemo && <DemoSection />}
      </ScrollArea>
      <LanguageSheet {...languageSheet.sheetProps} value={locale} onChange={changeLocale} />
    </Screen>
  );
}
