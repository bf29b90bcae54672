import { PublishError } from '@yonkoma/server/publishers/publish-error';

import { FakePublisher } from '../fakes/fake-publisher';
import { schedulePost } from './publishing';

/** Schedules a post that fails at its first attempt. */
export function scheduleFailure(
  server,
  team,
  { code = 'outcome_unknown', networkMessage = null, name } = {},
) {
  const publisher = new FakePublisher();
  publisher.setToFail(new PublishError(code, 'refused', { networkMessage }));
  server.dependencies.publishers.feed_a = publisher;
  return schedulePost(server, team, { name });
}
