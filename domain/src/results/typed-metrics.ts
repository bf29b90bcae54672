import { z } from 'zod';

import { DomainError } from '../common/errors';
import type { Instant } from '../common/instants';
import { hasPermission, type Role } from '../common/permissions';
import type { Connection } from '../connections/schemas';
import type { Metrics, Version } from '../versions/schemas';
import { metricInputSchema } from './schemas';

type ConnectionFacts = Pick<Connection, 'network'>;

export function canTypeMetrics(
  version: Pick<Version, 'status'>,
  connection: ConnectionFacts,
  role: Role,
): boolean {
  return (
    version.status === 'published' && connection.network === 'manual' && hasPermission(role, 'edit')
  );
}

/** Three empty numbers clear the metrics. */
export function setTypedMetrics(
  version: Version,
  connection: ConnectionFacts,
  metrics: Metrics,
  role: Role,
  now: Instant,
): Version {
  if (!canTypeMetrics(version, connection, role)) {
    throw new DomainError(
      'metrics_not_editable',
      `metrics can be typed only for a published manual version (status=${version.status}, network=${connection.network})`,
    );
  }
  const isEmpty = Object.values(metrics).every((value) => value === null);
  return { ...version, metrics: isEmpty ? null : metrics, metricsReadAt: isEmpty ? null : now };
}

/** Digits, optionally in groups of three: "12,480" and "12 480" pass, and "1.5" does not. */
const WHOLE_NUMBER = /^(\d*|\d{1,3}([,.\s'’٬]\d{3})+)$/;
/** Arabic, Persian, Devanagari, Bengali, Thai and full-width digits, which keypads can type. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0xff10];

function toAsciiDigits(text: string): string {
  return text.replace(/\p{Nd}/gu, (digit) => {
    const code = digit.charCodeAt(0);
    const zero = ZERO_CODE_POINTS.find((start) => code >= start && code <= start + 9);
    return zero === undefined ? digit : String(code - zero);
  });
}

const typedMetricSchema = z
  .string()
  .trim()
  .overwrite(toAsciiDigits)
  .regex(WHOLE_NUMBER)
  .transform((text) => (text === '' ? null : Number(text.replace(/\D/g, ''))))
  .pipe(metricInputSchema);

export const metricsFormSchema = z.object({
  reach: typedMetricSchema,
  reactions: typedMetricSchema,
  clicks: typedMetricSchema,
});
