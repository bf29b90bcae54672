import { workspaceApi } from '@yonkoma/domain/api';
import { parseRequest } from '@yonkoma/domain/common/parse-request';

import { callOperation, deriveClient } from '../api/derive-client';
import { UnreachableError } from '../api/errors';
import type { WorkspaceApiClient } from '../api/workspace-client';
import { isReadOperation } from './cached-client';
import {
  type LocalContext,
  predictCampaignCreation,
  predictVersionCreation,
  predictVersionUpdate,
} from './local-changes';
import type { Outbox } from './outbox';
import { isChangeOf, type VersionCreation, type VersionUpdate } from './outbox-entry';
import {
  addPendingCampaigns,
  addPendingDrafts,
  addPendingVersions,
  applyPendingEdits,
  findPendingCampaign,
  findPendingVersion,
  isNewVersion,
} from './pending-records';

const EMPTY_PAGE = { items: [], nextCursor: null };

/** A write such as Submit must act on the text that the user sees, so that text is sent first. */
function createOrderedClient(client: WorkspaceApiClient, outbox: Outbox): WorkspaceApiClient {
  return deriveClient(workspaceApi, async (operation, request) => {
    const id = request.params?.id;
    const hasPendingChange = () => outbox.listPending().some((entry) => isChangeOf(entry, id));
    if (!isReadOperation(operation) && hasPendingChange()) {
      await outbox.flush();
      if (hasPendingChange()) throw new UnreachableError(`an earlier change is unsent (id=${id})`);
    }
    return callOperation(client, operation, request);
  });
}

/** Sends new ideas, new versions and edits through the outbox, and shows them in reads. */
export function createOfflineClient(
  cachedClient: WorkspaceApiClient,
  context: LocalContext,
): WorkspaceApiClient {
  const { outbox } = context;
  const client = createOrderedClient(cachedClient, outbox);
  const { campaigns, versions, comments } = client;

  async function submitVersionChange(change: VersionCreation | VersionUpdate) {
    const reply = await outbox.submit(change);
    if (reply && 'version' in reply) return reply;
    const version = findPendingVersion(outbox.listPending(), change.version.id) ?? change.version;
    return { version, isServerCopyNewer: false };
  }

  return {
    ...client,
    campaigns: {
      ...campaigns,
      async create(request) {
        const { params, body } = parseRequest(workspaceApi.campaigns.create, request);
        const change = predictCampaignCreation(context, params.id, body);
        const reply = await outbox.submit(change);
        return reply && 'campaign' in reply ? reply.campaign : change.campaign;
      },
      async get(request) {
        const campaign =
          findPendingCampaign(outbox.listPending(), request.params.id) ??
          (await campaigns.get(request));
        return addPendingDrafts(campaign, outbox.listPending());
      },
      async list(request) {
        const { params, query } = parseRequest(workspaceApi.campaigns.list, request);
        const page = await campaigns.list(request);
        return addPendingCampaigns(page, outbox.listPending(), params.id, query);
      },
    },
    versions: {
      ...versions,
      async create(request) {
        const { params, body } = parseRequest(workspaceApi.versions.create, request);
        const change = predictVersionCreation(context, params.id, body);
        return change ? (await submitVersionChange(change)).version : versions.create(request);
      },
      async update(request) {
        const { params, body } = parseRequest(workspaceApi.versions.update, request);
        const change = predictVersionUpdate(context, params.id, body);
        return change ? submitVersionChange(change) : versions.update(request);
      },
      async get(request) {
        const findPending = () => findPendingVersion(outbox.listPending(), request.params.id);
        const version = findPending() ?? (await versions.get(request));
        context.lastReadVersions.set(version.id, version);
        // An edit may have been made while the request was under way.
        return findPending() ?? version;
      },
      async listByCampaign(request) {
        const { id } = request.params;
        const isNew = findPendingCampaign(outbox.listPending(), id) !== undefined;
        const page = isNew ? EMPTY_PAGE : await versions.listByCampaign(request);
        return addPendingVersions(page, outbox.listPending(), id);
      },
      listByStatus: async (request) =>
        applyPendingEdits(await versions.listByStatus(request), outbox.listPending()),
      getHistory: async (request) =>
        isNewVersion(outbox.listPending(), request.params.id)
          ? { approvals: [], snapshots: [] }
          : versions.getHistory(request),
    },
    comments: {
      ...comments,
      list: async (request) =>
        isNewVersion(outbox.listPending(), request.params.id) ? EMPTY_PAGE : comments.list(request),
    },
  };
}
