import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { FailureCode } from '@yonkoma/domain/connections/failure-codes';

const FAILURE_REASONS: Record<FailureCode, MessageDescriptor> = {
  reconnect_required: msg`Reconnect required`,
  outcome_unknown: msg`It may have been posted`,
  network_unreachable: msg`The network could not be reached`,
  network_timeout: msg`The network did not answer`,
  network_error: msg`The network had a problem`,
  unexpected_reply: msg`The network sent an unexpected reply`,
  rate_limited: msg`The network is busy`,
  quota_exceeded: msg`The account has reached its limit`,
  not_permitted: msg`The account isn’t allowed to post this`,
  content_rejected: msg`The post was refused`,
  media_rejected: msg`The media was refused`,
  media_processing: msg`The media is still being processed`,
  media_unavailable: msg`The media could not be prepared`,
  held_for_moderation: msg`The post is held for moderation`,
  interrupted: msg`Publishing was interrupted`,
  internal_error: msg`Something went wrong on our side`,
};

export function getFailureReason(code: FailureCode): MessageDescriptor {
  return FAILURE_REASONS[code];
}
