import { addMilliseconds, MINUTE_MS } from '@yonkoma/domain/common/instants';
import { createJob } from '@yonkoma/domain/jobs/create-job';
import { createDraft } from '@yonkoma/domain/versions/create';

export const NOW = '2027-01-21T09:00:00.000Z';

export function addMinutes(minutes) {
  return addMilliseconds(NOW, minutes * MINUTE_MS);
}

export const actors = Object.fromEntries(
  ['owner', 'editor', 'approver', 'viewer'].map((role) => [
    role,
    { userId: role, workspaceId: 'workspace', role },
  ]),
);

export const validationContext = {
  connection: {
    id: 'connection',
    network: 'feed_a',
    preset: null,
    status: 'active',
    charLimit: 500,
    serverLimits: {},
  },
  assets: [],
};

/** The editor's version at revision 1, saved at `NOW`, with a job when `jobFields` is given. */
export function createState(versionFields = {}, jobFields = null) {
  const content = { text: 'Original', title: '', assetIds: [], altTexts: {} };
  const draft = createDraft(
    { id: 'version', campaignId: 'campaign', connectionId: 'connection', content },
    actors.editor,
    NOW,
  );
  const version = { ...draft, ...versionFields };
  return {
    version,
    job: jobFields && { ...createJob('job', version, addMinutes(60)), ...jobFields },
  };
}
