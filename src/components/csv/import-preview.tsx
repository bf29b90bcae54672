import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { DEFAULT_PLANNED_TIME } from '@yonkoma/domain/csv/read-posts';
import type { ImportReport, RowProblem, RowReport, RowWarning } from '@yonkoma/domain/csv/schemas';
import { useState } from 'react';
import { View } from 'react-native';

import { usePhoneTime } from '@/components/calendar/use-phone-time';
import { Banner, Chip, ChipRow, Icon, IconLabel, List, ListItem, Text } from '@/components/ui';
import { useDateFormat } from '@/i18n/use-date-format';
import { useNumberFormat } from '@/i18n/use-number-format';

const PROBLEM_MESSAGES: Record<RowProblem, (value: string) => MessageDescriptor> = {
  empty_post: () => msg`No text or media.`,
  extra_cells: () => msg`More cells than columns. Put text with commas in quotation marks.`,
  invalid_date: (value) => msg`Can’t read the date “${value}”. Write it like 2027-03-15 09:30.`,
  invalid_link: (value) => msg`“${value}” isn’t a web address.`,
  cell_too_long: () => msg`This is too long.`,
};

const WARNING_MESSAGES: Record<RowWarning, (time: string) => MessageDescriptor> = {
  past_time: () => msg`This time has passed.`,
  no_time_of_day: (time) => msg`No time given, so it’s planned for ${time}.`,
  over_char_limit: () => msg`Over the character limit. Shorten it before review.`,
};

const ROW_FILTERS = {
  all: { label: msg`All`, matches: () => true },
  ready: {
    label: msg({ message: 'Ready', comment: 'Rows that will be imported.' }),
    matches: (row) => row.draftCount > 0,
  },
  problems: { label: msg`Problems`, matches: (row) => row.problem !== null },
  warnings: { label: msg`Warnings`, matches: (row) => row.warnings.length > 0 },
  duplicates: {
    label: msg({ message: 'Duplicates', comment: 'Noun: rows that were imported before.' }),
    matches: (row) => row.problem === null && row.draftCount === 0,
  },
} satisfies Record<string, { label: MessageDescriptor; matches: (row: RowReport) => boolean }>;
type RowFilter = keyof typeof ROW_FILTERS;

function PreviewRow({ row }: { row: RowReport }) {
  const { t } = useLingui();
  const { formatDateTime, formatLocalTime } = useDateFormat();
  const { rowNumber, problem, scheduledAt } = row;
  const isImported = row.draftCount > 0;
  const phoneTime = usePhoneTime(scheduledAt ?? undefined);
  return (
    <ListItem className="flex-row items-start gap-3 py-3">
      {problem ? (
        <Icon name="close-circle" color="danger" />
      ) : (
        <Icon
          name={isImported ? 'checkmark-circle' : 'remove-circle-outline'}
          color={isImported ? 'stageResults' : 'textTertiary'}
        />
      )}
      <View className="flex-1 gap-1">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="label" className="grow">
            {t`Row ${rowNumber}`}
          </Text>
          {row.hasMedia && <Icon name="image-outline" size={14} color="textTertiary" />}
          {scheduledAt && <IconLabel icon="time-outline" label={formatDateTime(scheduledAt)} />}
        </View>
        {row.excerpt !== '' && (
          <Text color={isImported ? 'text' : 'textTertiary'} numberOfLines={2}>
            {row.excerpt}
          </Text>
        )}
        {phoneTime && <IconLabel icon="phone-portrait-outline" label={phoneTime} />}
        {problem && (
          <Text variant="meta" weight="medium" color="danger">
            {t(PROBLEM_MESSAGES[problem.code](problem.value))}
          </Text>
        )}
        {!problem && !isImported && (
          <IconLabel icon="copy-outline" label={t`Already here, so it’s skipped.`} />
        )}
        {row.warnings.map((warning) => (
          <IconLabel
            key={warning}
            icon="warning-outline"
            color="warning"
            label={t(WARNING_MESSAGES[warning](formatLocalTime(DEFAULT_PLANNED_TIME)))}
          />
        ))}
      </View>
    </ListItem>
  );
}

/** Every row of the file, with what the import will do with it. */
export function ImportPreview({ report }: { report: ImportReport }) {
  const { t } = useLingui();
  const { formatNumber } = useNumberFormat();
  const [filter, setFilter] = useState<RowFilter>('all');
  const columnNames = report.ignoredColumns.join(', ');
  const filterCounts = (Object.keys(ROW_FILTERS) as RowFilter[]).map((key) => ({
    key,
    count: report.rows.filter(ROW_FILTERS[key].matches).length,
  }));
  return (
    <>
      <ChipRow>
        {filterCounts
          .filter(({ count }) => count > 0)
          .map(({ key, count }) => (
            <Chip
              key={key}
              label={`${t(ROW_FILTERS[key].label)} ${formatNumber(count)}`}
              isSelected={key === filter}
              onPress={() => setFilter(key)}
            />
          ))}
      </ChipRow>
      <List
        key={filter}
        items={report.rows.filter(ROW_FILTERS[filter].matches)}
        header={
          columnNames ? (
            <Banner
              tone="neutral"
              icon="information-circle-outline"
              message={t`Columns not imported: ${columnNames}`}
            />
          ) : null
        }
        getKey={({ rowNumber }) => String(rowNumber)}
        renderItem={(row) => <PreviewRow row={row} />}
      />
    </>
  );
}
