import { useLingui } from '@lingui/react/macro';

import { EmptyState, Header, Screen, ScrollArea } from '@/components/ui';
import type { ScreenProps } from '@/navigation/param-lists';

export function NotFoundScreen({ navigation }: ScreenProps<'NotFound'>) {
  const { t } = useLingui();
  return (
    <Screen>
      <Header title="" hasBorder={false} />
      <ScrollArea>
        <EmptyState
          icon="unlink-outline"
          tone="neutral"
          title={t`Not found`}
          message={t`It may have been deleted, or belong to a workspace you’re not in.`}
          action={{ label: t`Go back`, onPress: () => navigation.goBack() }}
        />
      </ScrollArea>
    </Screen>
  );
}
