import { isPreset } from '@yonkoma/domain/connections/rules';
import type { Destination } from '@yonkoma/domain/connections/schemas';

import { useIsDemo } from '@/contexts/session';

import type { NetworkFormProps } from './connect-form';
import { FeedForm } from './feed-form';
import { LineForm } from './line-form';
import { NameOnlyForm } from './name-only-form';
import { PeerTubeForm } from './peertube-form';
import { TwitchForm } from './twitch-form';
import { ViberForm } from './viber-form';

export function DestinationForm({
  destination,
  ...formProps
}: NetworkFormProps & { destination: Destination }) {
  const isDemo = useIsDemo();
  if (isDemo || isPreset(destination))
    return <NameOnlyForm {...formProps} destination={destination} />;
  switch (destination) {
    case 'feed_a':
    case 'feed_b':
      return <FeedForm {...formProps} network={destination} />;
    case 'video':
      return <PeerTubeForm {...formProps} />;
    case 'line':
      return <LineForm {...formProps} />;
    case 'viber':
      return <ViberForm {...formProps} />;
    case 'twitch_chat':
      return <TwitchForm {...formProps} />;
  }
}
