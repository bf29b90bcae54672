import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { MAX_BADGE_COUNT } from '@yonkoma/domain/common/limits';

import { Banner, MenuSheet, useSheet } from '@/components/ui';
import { usePermission } from '@/contexts/workspace';
import { useResumeMutation } from '@/hooks/mutation/jobs';
import { useIsPaused, useJobCountsQuery } from '@/hooks/query/jobs';
import { useIsOnline } from '@/hooks/use-is-online';

export function PauseBanner() {
  const { t } = useLingui();
  const isPaused = useIsPaused();
  const canResume = usePermission('manage');
  const isOnline = useIsOnline();
  const countsQuery = useJobCountsQuery();
  const resume = useResumeMutation();
  const overdueSheet = useSheet();
  const count = countsQuery.data?.overdueCount ?? 0;

  // The count is read afresh, so that nothing that just fell due is posted without the question.
  async function beginResume(): Promise<void> {
    const { data, isError } = await countsQuery.refetch();
    if (!isError && data?.overdueCount === 0) resume.mutate('post');
    else overdueSheet.open();
  }

  if (!isPaused) return null;
  const resumeAction = {
    label: t({ message: 'Resume', comment: 'Verb: end the pause of publishing.' }),
    isDisabled: !isOnline || resume.isPending,
    onPress: () => void beginResume(),
  };
  return (
    <>
      <Banner
        tone="warning"
        icon="pause-circle-outline"
        title={t`Publishing is paused`}
        message={canResume ? undefined : t`Only the owner can resume it.`}
        action={canResume ? resumeAction : undefined}
      />
      <MenuSheet
        {...overdueSheet.sheetProps}
        title={
          count > 0 && count < MAX_BADGE_COUNT
            ? plural(count, { one: '# post is overdue', other: '# posts are overdue' })
            : t`Overdue posts`
        }
        items={[
          {
            label: t`Resume and post now`,
            icon: 'paper-plane-outline',
            onPress: () => resume.mutate('post'),
          },
          {
            label: t`Resume and unschedule`,
            description: t`Overdue posts return to Approved.`,
            icon: 'arrow-undo-outline',
            onPress: () => resume.mutate('unschedule'),
          },
        ]}
      />
    </>
  );
}
