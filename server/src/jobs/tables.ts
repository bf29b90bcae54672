import type { PublishJob } from '@yonkoma/domain/jobs/schemas';

export interface JobTables {
  publish_jobs: PublishJob;
}
