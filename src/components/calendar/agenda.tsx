import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { LocalEntry } from '@yonkoma/domain/calendar/entries';
import type { LocalDate } from '@yonkoma/domain/time/local-date';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Button, IconCircle, Note, SectionHeader, Text } from '@/components/ui';
import { usePermission } from '@/contexts/workspace';
import { useDateFormat } from '@/i18n/use-date-format';
import { useTheme } from '@/theme/theme';

import { AgendaPanel, AgendaRow } from './agenda-entry';
import type { EntryActions } from './entry-actions';

const PAGE_SIZE = 20;

function EmptyDay() {
  const { t } = useLingui();
  const { isManga } = useTheme();
  const title = t`Nothing scheduled`;
  const hint = usePermission('edit')
    ? t`Schedule an approved version and it appears here.`
    : undefined;
  if (isManga) return <Note text={hint ?? title} />;
  return (
    <View className="grow items-center justify-center gap-1 px-8 py-6">
      <IconCircle icon="calendar-clear-outline" size={48} />
      <Text variant="rowTitle" align="center" className="pt-2">
        {title}
      </Text>
      {hint && (
        <Text variant="meta" color="textTertiary" align="center">
          {hint}
        </Text>
      )}
    </View>
  );
}

function AgendaHeader({ title, detail }: { title: string; detail: string | undefined }) {
  if (useTheme().isManga) {
    return (
      <View className="pb-1.5">
        <SectionHeader title={title} detail={detail} />
      </View>
    );
  }
  return (
    <View className="flex-row items-center justify-between gap-3 px-4 pb-1 pt-3">
      <Text role="heading" variant="rowTitle" className="shrink">
        {title}
      </Text>
      <Text variant="meta" color="textTertiary">
        {detail}
      </Text>
    </View>
  );
}

interface AgendaProps {
  date: LocalDate;
  entries: LocalEntry[] | undefined;
  actions: EntryActions;
  fallback: ReactNode;
}

export function Agenda({ date, entries, actions, fallback }: AgendaProps) {
  const { t } = useLingui();
  const { isManga } = useTheme();
  const { formatLocalDate } = useDateFormat();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const postCount = entries?.length ?? 0;
  const Entry = isManga ? AgendaPanel : AgendaRow;
  return (
    <>
      <AgendaHeader
        title={formatLocalDate(date, 'long')}
        detail={postCount > 0 ? plural(postCount, { one: '# post', other: '# posts' }) : undefined}
      />
      {!entries && fallback}
      {entries?.length === 0 && <EmptyDay />}
      <View className={isManga ? 'flex-row flex-wrap px-2' : undefined}>
        {entries?.slice(0, visibleCount).map((entry) => (
          <Entry key={entry.id} entry={entry} actions={actions} />
        ))}
      </View>
      {postCount > visibleCount && (
        <Button
          label={t`Show more`}
          variant="link"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
