import { z } from 'zod';

import { MAX_PAGE_SIZE } from '../common/limits';
import { idInputSchema, idSchema, instantSchema } from '../common/schemas';
import { metricsSchema, versionSummarySchema } from '../versions/schemas';

export const metricNameSchema = metricsSchema.keyof();
export type MetricName = z.infer<typeof metricNameSchema>;

export const MAX_RESULT_DAYS = 90;
export const MAX_METRIC_VALUE = 10_000_000_000;

export const metricInputSchema = z.int().min(0).max(MAX_METRIC_VALUE).nullable();
export const metricsInputSchema = z.object({
  reach: metricInputSchema,
  reactions: metricInputSchema,
  clicks: metricInputSchema,
});

/** The period ends with today in the workspace's time zone. */
const dayCountSchema = z.coerce.number<number>().int().min(1).max(MAX_RESULT_DAYS);

export const resultsQuerySchema = z.object({
  dayCount: dayCountSchema.default(14),
  brandId: idInputSchema.optional(),
  connectionId: idInputSchema.optional(),
});
export type ResultsQuery = z.output<typeof resultsQuerySchema>;

const rankingSchema = z.object({
  metric: metricNameSchema.default('reach'),
  limit: z.coerce.number<number>().int().min(1).max(MAX_PAGE_SIZE).default(5),
});
export type Ranking = z.output<typeof rankingSchema>;
export const campaignTopPostsQuerySchema = rankingSchema;
export const topPostsQuerySchema = resultsQuerySchema.extend(rankingSchema.shape);

/** Sums over published versions. A metric that none of them reports is null. */
export const resultSummarySchema = z.object({
  postCount: z.number(),
  totals: metricsSchema,
  connections: z.array(
    z.object({ connectionId: idSchema, postCount: z.number(), totals: metricsSchema }),
  ),
  /** The latest time at which any of the numbers was read or typed. */
  readAt: instantSchema.nullable(),
});
export type ResultSummary = z.infer<typeof resultSummarySchema>;

/** A post's numbers count toward the day on which it was published. */
export const dailyResultsSchema = resultSummarySchema.extend({
  days: z.array(z.object({ date: z.string(), postCount: z.number(), totals: metricsSchema })),
});
export type DailyResults = z.infer<typeof dailyResultsSchema>;

export const periodResultsSchema = dailyResultsSchema.extend({ previousTotals: metricsSchema });
export type PeriodResults = z.infer<typeof periodResultsSchema>;

export const topPostSchema = versionSummarySchema.pick({
  id: true,
  campaignName: true,
  connectionId: true,
  excerpt: true,
  coverAssetId: true,
  publishedAt: true,
  metrics: true,
});
export type TopPost = z.infer<typeof topPostSchema>;
