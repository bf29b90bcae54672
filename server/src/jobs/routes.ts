import { jobEndpoints } from '@yonkoma/domain/jobs/endpoints';
import { repostJob, retryJob } from '@yonkoma/domain/jobs/user-actions';
import type { FastifyInstance } from 'fastify';

import type { Transaction } from '../database/database';
import type { Dependencies } from '../dependencies';
import { addRoute } from '../http/add-route';
import { pausePublishing, resumePublishing } from './pause';
import { countJobs, findJobSummary, listJobs } from './repository';
import { completeJob, requeueJob, retryAfterReconnect } from './service';

export function registerJobRoutes(app: FastifyInstance, { database, clock }: Dependencies): void {
  const transact = <Result>(action: (transaction: Transaction) => Promise<Result>) =>
    database.transaction().execute(action);

  addRoute(app, jobEndpoints.list, ({ params, query }) => listJobs(database, params.id, query));
  addRoute(app, jobEndpoints.getCounts, ({ params }) =>
    countJobs(database, params.id, clock.now()),
  );
  addRoute(app, jobEndpoints.getByVersion, async ({ params }) => ({
    job: await findJobSummary(database, params.id),
  }));
  addRoute(app, jobEndpoints.retry, ({ params, actor }) =>
    transact((transaction) => requeueJob(transaction, params.id, retryJob, actor, clock.now())),
  );
  addRoute(app, jobEndpoints.repost, ({ params, actor }) =>
    transact((transaction) => requeueJob(transaction, params.id, repostJob, actor, clock.now())),
  );
  addRoute(app, jobEndpoints.complete, ({ params, body, actor }) =>
    transact((transaction) =>
      completeJob(transaction, params.id, body.postUrl ?? null, actor, clock.now()),
    ),
  );
  addRoute(app, jobEndpoints.retryAfterReconnect, async ({ params, actor }) => ({
    retriedCount: await retryAfterReconnect(database, params.id, actor, clock.now()),
  }));
  addRoute(app, jobEndpoints.pause, ({ actor }) =>
    transact((transaction) => pausePublishing(transaction, actor, clock.now())),
  );
  addRoute(app, jobEndpoints.resume, ({ body, actor }) =>
    transact((transaction) =>
      resumePublishing(transaction, body.overdueAction, actor, clock.now()),
    ),
  );
}
