import { useLingui } from '@lingui/react/macro';
import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect } from 'react';

import { EmptyState } from '@/components/ui';
import type { MediaSource } from '@/lib/api/media-client';

/** Starts when it mounts. The player reads the file in ranges, so it can seek without downloading it. */
export function VideoPlayer({ source }: { source: MediaSource }) {
  const { t } = useLingui();
  const player = useVideoPlayer(source);
  useEffect(() => player.play(), [player]);
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  if (status === 'error') {
    return (
      <EmptyState
        icon="videocam-off-outline"
        tone="neutral"
        title={t`Couldn’t play this video`}
        action={{
          label: t`Try again`,
          variant: 'secondary',
          icon: 'refresh',
          onPress: () => void player.replaceAsync(source).then(() => player.play()),
        }}
      />
    );
  }
  return <VideoView player={player} contentFit="contain" style={{ flex: 1, width: '100%' }} />;
}
