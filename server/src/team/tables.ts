import type { MailedLink } from '@yonkoma/domain/accounts/mailed-links';
import type { Invite } from '@yonkoma/domain/team/schemas';

export interface InviteRow extends Invite, MailedLink {
  tokenHash: string;
  /** The tokens from before each resend, kept so that their links can say why they stopped. */
  replacedTokenHashes: string[];
}

export interface TeamTables {
  invites: InviteRow;
}
