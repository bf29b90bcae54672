import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { type MetricName, metricNameSchema } from '@yonkoma/domain/results/schemas';
import type { Metrics } from '@yonkoma/domain/versions/schemas';

export const METRIC_NAMES = metricNameSchema.options;

export const METRIC_LABELS: Record<MetricName, MessageDescriptor> = {
  reach: msg({ message: 'Reach', comment: 'Noun: how many people saw a post.' }),
  reactions: msg`Reactions`,
  clicks: msg({ message: 'Clicks', comment: 'Noun: clicks on a link.' }),
};

/** The metric to show first, so that a team whose networks report no reach sees a chart. */
export function getFirstReportedMetric(totals: Metrics | undefined): MetricName {
  return METRIC_NAMES.find((name) => totals?.[name] !== null) ?? 'reach';
}
