import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Header, Logo, Screen, ScrollArea, SpeechPanel, Text } from '@/components/ui';
import { useTheme } from '@/theme/theme';

interface AuthLayoutProps {
  title: string;
  message: string;
}

/** The frame of the screens that lead to a session. */
export function AuthLayout({ title, message, children }: PropsWithChildren<AuthLayoutProps>) {
  const { isManga } = useTheme();
  return (
    <Screen>
      <Header title={title} hasBorder={false} />
      <ScrollArea isPadded>
        {isManga ? (
          <SpeechPanel memberId={title} mood="reply" figureSize={88}>
            <Text weight="semibold" align="center">
              {message}
            </Text>
          </SpeechPanel>
        ) : (
          <View className="items-center gap-3 px-6 pb-2 pt-2">
            <Logo size={52} />
            <Text color="textSecondary" align="center">
              {message}
            </Text>
          </View>
        )}
        {children}
      </ScrollArea>
    </Screen>
  );
}
