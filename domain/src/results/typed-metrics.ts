import { DomainError } from '../common/errors';
import type { Instant } from '../common/instants';
import { hasPermission, type Role } from '../common/permissions';
import type { Connection } from '../connections/schemas';
import type { Metrics, Version } from '../versions/schemas';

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
