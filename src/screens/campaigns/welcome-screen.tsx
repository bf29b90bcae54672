import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';

import { LanguageSheet } from '@/components/appearance/language-sheet';
import {
  Button,
  COMPACT_FONT_SCALE,
  Icon,
  Logo,
  Screen,
  ScrollArea,
  showToast,
  Text,
  Touchable,
  useSheet,
} from '@/components/ui';
import { WelcomePanels } from '@/components/welcome/welcome-panels';
import { APP_NAME } from '@/constants/app';
import { useSession } from '@/contexts/session';
import { getErrorMessage } from '@/i18n/errors';
import { LANGUAGES } from '@/i18n/languages';
import type { ScreenProps } from '@/navigation/param-lists';
import { useSettingsStore } from '@/store/settings';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const { t } = useLingui();
  const enterDemo = useSession((session) => session.enterDemo);
  const { locale, setLocale } = useSettingsStore();
  const languageSheet = useSheet();

  function tryDemo() {
    enterDemo().catch((error: unknown) => showToast(getErrorMessage(error), { tone: 'danger' }));
  }

  return (
    <Screen>
      <View className="min-h-12 flex-row items-center gap-2 px-4">
        <Logo />
        <Text variant="title" maxFontSizeMultiplier={COMPACT_FONT_SCALE} className="grow">
          {APP_NAME}
        </Text>
        <Touchable
          accessibilityLabel={t`Language`}
          accessibilityValue={{ text: LANGUAGES[locale].nativeName }}
          onPress={languageSheet.open}
          className="min-h-11 shrink flex-row items-center gap-1.5"
        >
          <Icon name="globe-outline" size={18} color="textSecondary" />
          <Text
            variant="label"
            weight="medium"
            color="textSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            className="shrink"
          >
            {LANGUAGES[locale].nativeName}
          </Text>
        </Touchable>
      </View>
      <ScrollArea isPadded>
        <WelcomePanels />
        <View className="gap-2">
          <Text role="heading" variant="display">{t`One idea,\nevery network.`}</Text>
          <Text
            variant="input"
            color="textSecondary"
          >{t`Plan, review and publish as a team.`}</Text>
        </View>
        <View className="mt-2 gap-2">
          <Button label={t`Try demo`} onPress={tryDemo} />
          <Button
            label={t`Sign in / Create account`}
            variant="secondary"
            onPress={() => navigation.navigate('SignIn')}
          />
          <Text
            variant="meta"
            color="textTertiary"
            align="center"
            className="mt-1"
          >{t`The demo needs no account and stays on this phone.`}</Text>
        </View>
      </ScrollArea>
      <LanguageSheet {...languageSheet.sheetProps} value={locale} onChange={setLocale} />
    </Screen>
  );
}
