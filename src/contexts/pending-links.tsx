import { createContext, type PropsWithChildren, useEffect, useState } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  type ContentLink,
  type InviteLink,
  type MalformedLink,
  parseLink,
  type SignInLink,
} from '@/navigation/parse-link';

import { useDeviceServices } from './device-services';
import { useRequiredContext } from './required-context';

/** Two slots, so that signing in by a mailed link does not drop the link that asked for sign-in. */
export interface PendingLinks {
  /** Opens whether or not anyone is signed in. */
  publicLink: SignInLink | MalformedLink | null;
  /** Waits through sign-in and a change of workspace. */
  heldLink: ContentLink | InviteLink | null;
}

const PendingLinksContext = createContext<StoreApi<PendingLinks> | null>(null);

export function usePendingLinksStore(): StoreApi<PendingLinks> {
  return useRequiredContext(PendingLinksContext, 'PendingLinksContext');
}

export function PendingLinksProvider({ children }: PropsWithChildren) {
  const { links } = useDeviceServices();
  const [store] = useState(() =>
    createStore<PendingLinks>(() => ({ publicLink: null, heldLink: null })),
  );
  useEffect(
    () =>
      links.subscribe((url) => {
        const link = parseLink(url);
        if (!link) return;
        if ('id' in link || link.kind === 'invite') store.setState({ heldLink: link });
        else store.setState({ publicLink: link });
      }),
    [links, store],
  );
  return <PendingLinksContext value={store}>{children}</PendingLinksContext>;
}
