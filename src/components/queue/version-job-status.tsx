import type { JobSummary } from '@yonkoma/domain/jobs/schemas';

import { ScheduledPushPrompt } from '@/components/notifications/push-prompt';
import { IconLabel, Section, Text, useSheet } from '@/components/ui';
import { useVersionJobQuery } from '@/hooks/query/jobs';

import { ButtonGroup } from './button-group';
import { JobProgressBar } from './job-progress-bar';
import { ManualPublishSheet } from './manual-publish-sheet';
import { useJobButtons } from './use-job-buttons';
import { useJobStatus } from './use-job-status';

function JobStatusSection({ job }: { job: JobSummary }) {
  const manualSheet = useSheet();
  const status = useJobStatus(job);
  const buttons = useJobButtons(job, manualSheet.open);
  const isWaiting = job.state === 'queued' && job.attempts === 0;
  const networkMessage = job.error && job.failedAttempts.at(-1)?.networkMessage;
  const details = [status.detail, networkMessage].filter(Boolean).join('\n');
  return (
    <>
      <Section isPadded>
        <IconLabel icon={status.icon} label={status.label} color={status.color} />
        {details !== '' && (
          <Text variant="meta" color="textTertiary" selectable>
            {details}
          </Text>
        )}
        {!isWaiting && job.state !== 'done' && <JobProgressBar job={job} status={status} />}
        <ButtonGroup buttons={buttons} />
      </Section>
      {isWaiting && <ScheduledPushPrompt posts={[job]} />}
      <ManualPublishSheet job={job} {...manualSheet.sheetProps} />
    </>
  );
}

/** The state of the version's job with its actions; nothing until the version is scheduled. */
export function VersionJobStatus({ versionId }: { versionId: string }) {
  const job = useVersionJobQuery(versionId).data;
  return job ? <JobStatusSection job={job} /> : null;
}
