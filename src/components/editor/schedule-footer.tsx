import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';

import { Button, Footer, Icon, mergeClasses, Text } from '@/components/ui';
import { useOfflineReason } from '@/hooks/use-offline-reason';
import { useDateFormat } from '@/i18n/use-date-format';
import { useTheme } from '@/theme/theme';

import type { EditorSession } from './editor-session';

function ScheduleSummary({
  session: { version, connection, actions },
}: {
  session: EditorSession;
}) {
  const { t } = useLingui();
  const { isManga } = useTheme();
  const { formatDayTime } = useDateFormat();
  if (version.status !== 'scheduled' || !version.scheduledAt) return null;
  const time = formatDayTime(version.scheduledAt);
  return (
    <View
      className={mergeClasses(
        'flex-row items-center gap-3 py-2.5',
        isManga ? 'mx-3 mt-2 border-[3px] border-text px-3' : 'border-t border-border px-4',
      )}
    >
      <Icon name="time-outline" size={24} color="accentText" />
      <View className="flex-1">
        <Text variant="rowTitle">
          {connection.network === 'manual'
            ? t`Post by hand: ${time}`
            : t({
                message: `Posts automatically: ${time}`,
                comment: 'Yonkoma will publish the post at this time.',
              })}
        </Text>
        {actions.canEdit && (
          <Text
            variant="meta"
            color="textTertiary"
          >{t`Editing the text or media returns it to Draft.`}</Text>
        )}
      </View>
    </View>
  );
}

interface ScheduleFooterProps {
  session: EditorSession;
  onEdit: () => void;
  onSchedule: () => void;
}

/** The main actions on a version whose content is approved. */
export function ScheduleFooter({ session, onEdit, onSchedule }: ScheduleFooterProps) {
  const { t } = useLingui();
  const offlineReason = useOfflineReason();
  const { canEdit, canSchedule, canReschedule } = session.actions;
  const isDisabled = Boolean(offlineReason);
  return (
    <>
      <ScheduleSummary session={session} />
      {canEdit && (
        <Footer note={offlineReason}>
          <Button
            label={t`Edit text`}
            variant="secondary"
            isDisabled={isDisabled}
            onPress={onEdit}
          />
          {(canSchedule || canReschedule) && (
            <Button
              label={canSchedule ? t`Schedule` : t`Change time`}
              isDisabled={isDisabled}
              onPress={onSchedule}
            />
          )}
        </Footer>
      )}
    </>
  );
}
