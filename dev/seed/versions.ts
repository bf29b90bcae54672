import type { Instant } from '@yonkoma/domain/common/instants';
import type { Connection } from '@yonkoma/domain/connections/schemas';
import { getDestinationRules } from '@yonkoma/domain/validation/destination-rules';
import type { Version } from '@yonkoma/domain/versions/schemas';

import type { SampleMember, SampleTeam } from './members';
import type { SamplePost } from './sample-campaigns';

export interface PlannedPost extends SamplePost {
  campaignId: string;
  author: SampleMember;
  destination: Connection;
  scheduledAt: Instant | null;
}

/** Takes a post through the API to its status, or to `scheduled` when it has a time. */
export async function seedVersion(post: PlannedPost, { members }: SampleTeam): Promise<Version> {
  const { author, destination, status, scheduledAt } = post;
  const { versions } = author.client;
  let version = await versions.create({
    params: { id: post.campaignId },
    body: { connectionId: destination.id },
  });
  const params = { id: version.id };

  async function saveText(text = version.text): Promise<void> {
    const { maxAssetCount, isVideoOnly } = getDestinationRules(destination).media;
    const assetIds = version.assetIds.slice(0, isVideoOnly ? 0 : Math.min(2, maxAssetCount));
    const body = {
      text,
      assetIds,
      baseRevision: version.revision,
      updatedAt: new Date().toISOString(),
    };
    ({ version } = await versions.update({ params, body }));
  }

  async function submitAndDecide(decision: 'approved' | 'changes_requested'): Promise<void> {
    await versions.submit({ params });
    version = await members.noor.client.versions.decide({
      params,
      body: { decision, revision: version.revision },
    });
  }

  if (post.approvedText) {
    await saveText(post.approvedText);
    await submitAndDecide('approved');
  }
  await saveText(post.text);
  if (status === 'in_review') version = await versions.submit({ params });
  else if (status !== 'draft')
    await submitAndDecide(status === 'changes_requested' ? status : 'approved');
  if (scheduledAt) version = await versions.schedule({ params, body: { scheduledAt } });
  for (const [commenter, body] of post.comments ?? []) {
    await members[commenter].client.comments.create({ params, body: { body } });
  }
  return version;
}
