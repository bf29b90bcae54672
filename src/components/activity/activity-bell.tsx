import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';

import { IconButton } from '@/components/ui';
import { useUnhandledFailureCountQuery } from '@/hooks/query/activity';

export function ActivityBell() {
  const { t } = useLingui();
  const navigation = useNavigation();
  const count = useUnhandledFailureCountQuery().data ?? 0;
  return (
    <IconButton
      icon="notifications-outline"
      badgeCount={count}
      accessibilityLabel={
        count === 0
          ? t`Activity`
          : t`Activity, ${plural(count, { one: '# failure', other: '# failures' })}`
      }
      onPress={() => navigation.navigate('Activity')}
    />
  );
}
