import { createContext } from 'react';
import { useStore } from 'zustand';

import type { SessionStage } from '@/navigation/route-table';
import type { SessionState, SessionStore } from '@/store/session';

import { useRequiredContext } from './required-context';

export const SessionContext = createContext<SessionStore | null>(null);

export function useSessionStore(): SessionStore {
  return useRequiredContext(SessionContext, 'SessionContext');
}

export function useSession<Value>(select: (state: SessionState) => Value): Value {
  return useStore(useSessionStore(), select);
}

export function useIsDemo(): boolean {
  return useSession((state) => state.demoRole !== null);
}

export function useSessionStage(): SessionStage {
  return useSession(({ user, workspaceId }) => {
    if (workspaceId) return 'workspace';
    return user ? 'account' : 'signed_out';
  });
}
