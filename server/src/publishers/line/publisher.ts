import {
  addMilliseconds,
  DAY_MS,
  getMillisecondsBetween,
  HOUR_MS,
  type Instant,
  MINUTE_MS,
  systemClock,
} from '@yonkoma/domain/common/instants';
import type { Connection } from '@yonkoma/domain/connections/schemas';
import { z } from 'zod';

import { allowNotFound } from '../network-api';
import { PublishError } from '../publish-error';
import type { Attempt, MetricsReader, Publisher } from '../publisher';
import { remoteCountSchema } from '../reply-schemas';
import { getImageLimits, POSTING_PERCENT, reportUploadProgress } from '../uploads';
import { lineCredentialsSchema, type LineSignIn } from './api';

/** LINE keeps a retry key for 24 hours; the margin covers the time that an attempt takes. */
const RETRY_KEY_LIFETIME_MS = DAY_MS - 30 * MINUTE_MS;
const ALREADY_ACCEPTED_STATUS = 409;
const MAX_UNIT_NAME_LENGTH = 30;
const STATISTICS_PERIOD_MS = 14 * DAY_MS;
const STATISTICS_UTC_OFFSET_MS = 9 * HOUR_MS;

async function createMessages(
  text: string,
  connection: Connection,
  attempt: Attempt,
): Promise<object[]> {
  const messages: object[] = text.trim() ? [{ type: 'text', text }] : [];
  for (const [index, media] of attempt.media.entries()) {
    reportUploadProgress(attempt, index / attempt.media.length);
    const { url, previewUrl } = await media.getPublicUrls(
      getImageLimits(connection).maxBytes ?? Infinity,
    );
    messages.push({ type: media.kind, originalContentUrl: url, previewImageUrl: previewUrl });
  }
  return messages;
}

export function createLinePublisher(signIn: LineSignIn): Publisher {
  return {
    async publish({ text }, connection, attempt) {
      const { unsettledSince, idempotencyKey } = attempt;
      if (
        unsettledSince &&
        getMillisecondsBetween(unsettledSince, systemClock.now()) > RETRY_KEY_LIFETIME_MS
      ) {
        throw new PublishError(
          'outcome_unknown',
          `retry key has expired (unsettledSince=${unsettledSince})`,
        );
      }
      const credentials = await attempt.credentials.read(lineCredentialsSchema);
      const messages = await createMessages(text, connection, attempt);
      const client = await signIn(credentials);
      const request = {
        headers: { 'x-line-retry-key': idempotencyKey },
        acceptedStatuses: [ALREADY_ACCEPTED_STATUS],
        sendFor: attempt,
      };
      attempt.reportProgress('posting', POSTING_PERCENT);

      if (credentials.groupId) {
        // A push has statistics only under a unit name that is sent with it.
        const unitName = idempotencyKey.replaceAll('-', '').slice(0, MAX_UNIT_NAME_LENGTH);
        const json = { to: credentials.groupId, messages, customAggregationUnits: [unitName] };
        await client('/message/push', { ...request, json }, z.object({}));
        return { url: null, externalId: unitName };
      }
      const { headers } = await client(
        '/message/broadcast',
        { ...request, json: { messages } },
        z.object({}),
      );
      return {
        url: null,
        externalId: headers.get('x-line-accepted-request-id') ?? headers.get('x-line-request-id'),
      };
    },
  };
}

function formatStatisticsDate(instant: Instant): string {
  return addMilliseconds(instant, STATISTICS_UTC_OFFSET_MS).slice(0, 10).replaceAll('-', '');
}

export function createLineMetricsReader(signIn: LineSignIn): MetricsReader {
  const insightSchema = z.object({
    overview: z.object({ uniqueImpression: remoteCountSchema, uniqueClick: remoteCountSchema }),
  });
  return {
    async readMetrics({ externalId, publishedAt }, _connection, store) {
      const credentials = await store.read(lineCredentialsSchema);
      const client = await signIn(credentials);
      const unitQuery = {
        customAggregationUnit: externalId,
        from: formatStatisticsDate(addMilliseconds(publishedAt, -DAY_MS)),
        to: formatStatisticsDate(addMilliseconds(publishedAt, STATISTICS_PERIOD_MS)),
      };
      const reply = await allowNotFound(
        credentials.groupId
          ? client('/insight/message/event/aggregation', { query: unitQuery }, insightSchema)
          : client('/insight/message/event', { query: { requestId: externalId } }, insightSchema),
      );
      return (
        reply && {
          reach: reply.body.overview.uniqueImpression,
          reactions: null,
          clicks: reply.body.overview.uniqueClick,
        }
      );
    },
  };
}
