import { useLingui } from '@lingui/react/macro';
import type { Theme } from '@yonkoma/domain/accounts/schemas';

import { AccountSection } from '@/components/accounts/account-section';
import { DemoSection } from '@/components/accounts/demo-section';
import { ThemePicker } from '@/components/appearance/theme-picker';
import { Header, Note, Row, Screen, ScrollArea, Section, showToast } from '@/components/ui';
import { useIsDemo, useSession } from '@/contexts/session';
import { useOptionalWorkspace } from '@/contexts/workspace';
import { useUpdateProfileMutation } from '@/hooks/mutation/accounts';
import type { ScreenProps } from '@/navigation/param-lists';
import { useSettingsStore } from '@/store/settings';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useLingui();
  const user = useSession((state) => state.user);
  const isDemo = useIsDemo();
  const hasWorkspace = useOptionalWorkspace() !== null;
  const { theme, setTheme } = useSettingsStore();
  const updateProfileMutation = useUpdateProfileMutation();

  function changeTheme(nextTheme: Theme) {
    setTheme(nextTheme);
    if (!user) return;
    updateProfileMutation.mutate(
      { theme: nextTheme },
      { onError: () => showToast(t`Changed on this phone only.`) },
    );
  }

  return (
    <Screen>
      <Header title={t`Settings`} />
      <ScrollArea className="pb-4">
        <ThemePicker value={theme} onChange={changeTheme} />
        {hasWorkspace && (
          <Section>
            <Row
              title={t`Notifications`}
              icon="notifications-outline"
              onPress={() => navigation.navigate('NotificationSettings')}
            />
          </Section>
        )}
        {user && hasWorkspace && (
          <Note text={t`Failures always send you a notification and an e-mail.`} />
        )}
        {user && <AccountSection user={user} />}
        {isDemo && <DemoSection />}
      </ScrollArea>
    </Screen>
  );
}
