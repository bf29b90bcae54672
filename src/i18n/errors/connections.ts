import { msg } from '@lingui/core/macro';
import type { connectionErrorStatuses } from '@yonkoma/domain/connections/error-codes';

import type { ErrorMessages } from './common';

export const connectionErrorMessages: ErrorMessages<typeof connectionErrorStatuses> = {
  address_not_allowed: () => msg`Use the server’s public https:// address.`,
  server_unreachable: () => msg`The network isn’t answering. Check the address or try again later.`,
  server_not_recognized: () =>
    msg`That server doesn’t answer like this network. Check the address.`,
  server_refused: ({ reason = '' }) => msg`The network refused: ${reason}`,
  credentials_rejected: () => msg`The network didn’t accept these sign-in details.`,
  credentials_required: () => msg`Sign in to the network to connect it.`,
  two_factor_required: () => msg`Enter the code from your authenticator app.`,
  two_factor_invalid: () => msg`That code isn’t right. Enter the current one.`,
  channel_not_found: () => msg`This account can’t post to that channel or group.`,
  webhook_unreachable: () =>
    msg`Viber can’t reach your Yonkoma server. It needs a public https:// address.`,
  network_not_configured: () =>
    msg`Twitch isn’t set up on your Yonkoma server. Ask the person who runs it.`,
  authorization_expired: () => msg`The sign-in wasn’t finished. Try again.`,
  account_mismatch: ({ name = '' }) => msg`That’s a different account. Sign in as ${name}.`,
};
