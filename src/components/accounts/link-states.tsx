import { useLingui } from '@lingui/react/macro';
import { DomainError } from '@yonkoma/domain/common/errors';
import { View } from 'react-native';

import { type ButtonProps, EmptyState, ErrorState, Spinner, Text } from '@/components/ui';
import { getErrorMessage } from '@/i18n/errors';

/** True when the link itself is at fault, so that trying it again cannot help. */
export function isLinkError(error: unknown): boolean {
  return error instanceof DomainError && error.code.startsWith('link_');
}

interface LinkErrorStateProps {
  error: unknown;
  onRetry?: () => unknown;
  /** Offered when the link itself is at fault. */
  action?: ButtonProps;
}

export function LinkErrorState({ error, onRetry, action }: LinkErrorStateProps) {
  const { t } = useLingui();
  if (!isLinkError(error)) return <ErrorState error={error} onRetry={onRetry} />;
  return (
    <EmptyState
      icon="unlink-outline"
      tone="warning"
      title={t`This link doesn’t work`}
      message={getErrorMessage(error)}
      action={action}
    />
  );
}

export function LinkPendingState() {
  const { t } = useLingui();
  return (
    <View aria-busy className="grow items-center justify-center gap-3">
      <Spinner />
      <Text color="textSecondary">{t`Opening your link…`}</Text>
    </View>
  );
}
