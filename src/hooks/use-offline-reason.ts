import { useLingui } from '@lingui/react/macro';

import { useIsOnline } from './use-is-online';

/** Why an action that needs the server is disabled, or undefined while online. */
export function useOfflineReason(): string | undefined {
  const { t } = useLingui();
  return useIsOnline() ? undefined : t`Available when you’re back online.`;
}
