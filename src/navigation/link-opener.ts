import { msg } from '@lingui/core/macro';
import { StackActions } from '@react-navigation/native';
import { hasErrorCode } from '@yonkoma/domain/common/errors';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { StoreApi } from 'zustand/vanilla';

import { showToast } from '@/components/ui';
import { useWorkspaceClient } from '@/contexts/clients';
import { type PendingLinks, usePendingLinksStore } from '@/contexts/pending-links';
import { useSessionStore } from '@/contexts/session';
import { getErrorMessage } from '@/i18n/errors';
import { i18n } from '@/i18n/i18n';
import type { WorkspaceClient } from '@/lib/api/workspace-client';
import type { SessionStore } from '@/store/session';

import { navigationRef } from './navigation-ref';
import type { RootParamList } from './param-lists';
import type { ContentLink, InviteLink } from './parse-link';

interface LinkContext {
  client: WorkspaceClient;
  sessionStore: SessionStore;
  linksStore: StoreApi<PendingLinks>;
  /** Aborted when another link, identity or workspace takes over. */
  signal: AbortSignal;
}

/** Unlike `navigate`, this never hands new parameters to a screen that is showing something else. */
function pushScreen<Name extends keyof RootParamList>(
  name: Name,
  params: RootParamList[Name],
): void {
  navigationRef.dispatch(StackActions.push(name, params));
}

function openPublicLink(link: NonNullable<PendingLinks['publicLink']>): void {
  if (link.kind === 'malformed') pushScreen('NotFound', undefined);
  else
    pushScreen(link.kind === 'magic-link' ? 'MagicLink' : 'ResetPassword', { token: link.token });
}

function openInvite({ token }: InviteLink, { sessionStore, linksStore }: LinkContext): void {
  if (sessionStore.getState().user) linksStore.setState({ heldLink: null });
  // eslint-disable-next-line lingui/no-unlocalized-strings -- A route name.
  pushScreen('Invite', { token });
}

function askForSignIn(): void {
  showToast(i18n._(msg`Sign in to open this link.`));
  navigationRef.navigate('SignIn');
}

/** Closes the open screens first, so that one with unsaved text can ask about it. */
function switchWorkspace(workspaceId: string, { sessionStore, signal }: LinkContext): void {
  function selectOnceAtRoot(): boolean {
    const isAtRoot = navigationRef.getRootState()?.routes.length === 1;
    if (isAtRoot) void sessionStore.getState().selectWorkspace(workspaceId);
    return isAtRoot;
  }
  if (selectOnceAtRoot()) return;
  signal.addEventListener('abort', navigationRef.addListener('state', selectOnceAtRoot));
  navigationRef.dispatch(StackActions.popToTop());
}

function reportLinkError(error: unknown, link: ContentLink, context: LinkContext): void {
  const { sessionStore, linksStore } = context;
  // The link stays held for the next sign-in.
  if (hasErrorCode(error, 'unauthenticated')) return;
  const isMissing = hasErrorCode(error, 'not_found');
  // What the demo lacks may be in the user's account.
  if (isMissing && sessionStore.getState().demoRole) return askForSignIn();
  linksStore.setState({ heldLink: null });
  if (isMissing) return pushScreen('NotFound', undefined);
  showToast(getErrorMessage(error), {
    tone: 'danger',
    action: { label: i18n._(msg`Retry`), onPress: () => linksStore.setState({ heldLink: link }) },
  });
}

async function openContent(link: ContentLink, context: LinkContext): Promise<void> {
  const { client, sessionStore, linksStore, signal } = context;
  const { user, demoRole, workspaceId } = sessionStore.getState();
  if (!user && !demoRole) return askForSignIn();
  try {
    const resource = link.kind === 'activity' ? client.activity : client.versions;
    const target = await resource.get({ params: { id: link.id } });
    if (signal.aborted) return;
    if (target.workspaceId !== workspaceId) return switchWorkspace(target.workspaceId, context);
    linksStore.setState({ heldLink: null });
    if (link.kind === 'activity') pushScreen('ActivityEvent', { eventId: link.id });
    else pushScreen('VersionEditor', { versionId: link.id });
  } catch (error) {
    if (!signal.aborted) reportLinkError(error, link, context);
  }
}

/** Opens pending links. It is mounted anew with the navigator of each identity and workspace. */
export function useLinkOpener(): void {
  const client = useWorkspaceClient();
  const sessionStore = useSessionStore();
  const linksStore = usePendingLinksStore();
  const { publicLink, heldLink } = useStore(linksStore);

  useEffect(() => {
    if (!heldLink) return;
    const controller = new AbortController();
    const context = { client, sessionStore, linksStore, signal: controller.signal };
    if (heldLink.kind === 'invite') openInvite(heldLink, context);
    else void openContent(heldLink, context);
    return () => controller.abort();
  }, [heldLink, client, sessionStore, linksStore]);

  useEffect(() => {
    if (!publicLink) return;
    linksStore.setState({ publicLink: null });
    openPublicLink(publicLink);
  }, [publicLink, linksStore]);
}
