import { useLingui } from '@lingui/react/macro';
import { hasErrorCode } from '@yonkoma/domain/common/errors';
import type { ReactNode } from 'react';

import { getErrorMessage } from '@/i18n/errors';
import { isUnreachableError } from '@/lib/api/errors';

import { EmptyState } from './empty-state';
import { SkeletonRows } from './skeleton';
import { useAnnouncement } from './use-announcement';

export function ForbiddenState() {
  const { t } = useLingui();
  return (
    <EmptyState
      icon="lock-closed-outline"
      tone="neutral"
      title={t`No access`}
      message={t`Your role doesn’t allow this. Ask the workspace owner.`}
    />
  );
}

export function NotFoundState() {
  const { t } = useLingui();
  return (
    <EmptyState
      icon="help-outline"
      tone="neutral"
      title={t`Not found`}
      message={t`It may have been deleted.`}
    />
  );
}

export function NoMatchState({ onClear }: { onClear: () => void }) {
  const { t } = useLingui();
  return (
    <EmptyState
      icon="search-outline"
      tone="neutral"
      title={t`No matches`}
      message={t`Try another search or filter.`}
      action={{ label: t`Clear filters`, variant: 'secondary', onPress: onClear }}
    />
  );
}

/** Shows the forbidden, not found, offline or general error state that fits `error`. */
export function ErrorState({ error, onRetry }: { error: unknown; onRetry?: () => unknown }) {
  const { t } = useLingui();
  const message = getErrorMessage(error);
  useAnnouncement(message);
  if (hasErrorCode(error, 'forbidden')) return <ForbiddenState />;
  if (hasErrorCode(error, 'not_found')) return <NotFoundState />;
  const isUnreachable = isUnreachableError(error);
  return (
    <EmptyState
      icon={isUnreachable ? 'cloud-offline-outline' : 'alert-outline'}
      tone={isUnreachable ? 'neutral' : 'danger'}
      title={t`Couldn’t load this`}
      message={message}
      action={
        onRetry && { label: t`Try again`, variant: 'secondary', icon: 'refresh', onPress: onRetry }
      }
    />
  );
}

/** The part of a TanStack Query result that decides which state to show. */
export interface QueryState<Data> {
  data: Data | undefined;
  error: unknown;
  refetch: () => Promise<unknown>;
}

/** Stale data stays on screen after a failed refetch, unless the server says that it is gone. */
export function isBlockedByError({ data, error }: QueryState<unknown>): boolean {
  if (!error) return false;
  return data === undefined || hasErrorCode(error, 'not_found') || hasErrorCode(error, 'forbidden');
}

interface QueryBoundaryProps<Data> {
  query: QueryState<Data>;
  /** Defaults to SkeletonRows. */
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

export function QueryBoundary<Data>({
  query,
  skeleton = <SkeletonRows />,
  children,
}: QueryBoundaryProps<Data>) {
  if (isBlockedByError(query)) return <ErrorState error={query.error} onRetry={query.refetch} />;
  return query.data === undefined ? skeleton : children(query.data);
}
