import type { I18n } from '@lingui/core';
import type { FailureCode } from '@yonkoma/domain/connections/failure-codes';

export function getFailureReason(i18n: I18n, code: FailureCode): string {
  const reasons: Record<FailureCode, string> = {
    reconnect_required: i18n._('Reconnect required'),
    outcome_unknown: i18n._('It may have been posted'),
    network_unreachable: i18n._('The network could not be reached'),
    network_timeout: i18n._('The network did not answer'),
    network_error: i18n._('The network had a problem'),
    unexpected_reply: i18n._('The network sent an unexpected reply'),
    rate_limited: i18n._('The network is busy'),
    quota_exceeded: i18n._('The account has reached its limit'),
    not_permitted: i18n._('The account isn’t allowed to post this'),
    content_rejected: i18n._('The post was refused'),
    media_rejected: i18n._('The media was refused'),
    media_processing: i18n._('The media is still being processed'),
    media_unavailable: i18n._('The media could not be prepared'),
    held_for_moderation: i18n._('The post is held for moderation'),
    interrupted: i18n._('Publishing was interrupted'),
    internal_error: i18n._('Something went wrong on our side'),
  };
  return reasons[code];
}
