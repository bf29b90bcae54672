import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';

import { FailureList, Timeline } from '@/components/activity/event-lists';
import { Header, IconButton, Screen, SwitchRow } from '@/components/ui';
import type { ScreenProps } from '@/navigation/param-lists';

export function ActivityScreen({ navigation }: ScreenProps<'Activity'>) {
  const { t } = useLingui();
  const [isFailuresOnly, setIsFailuresOnly] = useState(false);
  return (
    <Screen>
      <Header
        title={t`Activity`}
        end={
          <IconButton
            icon="options-outline"
            accessibilityLabel={t`Notification settings`}
            onPress={() => navigation.navigate('NotificationSettings')}
          />
        }
      />
      <SwitchRow
        title={t`Failures only`}
        value={isFailuresOnly}
        onValueChange={setIsFailuresOnly}
      />
      {isFailuresOnly ? <FailureList /> : <Timeline />}
    </Screen>
  );
}
