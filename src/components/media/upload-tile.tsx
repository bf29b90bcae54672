import { useLingui } from '@lingui/react/macro';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Icon, Touchable } from '@/components/ui';
import { useNumberFormat } from '@/i18n/use-number-format';
import type { PendingUpload } from '@/lib/uploads/upload-queue';
import { useTheme } from '@/theme/theme';

import { MediaFrame } from './media-frame';
import { TileCaption } from './tile-caption';

const RING_SIZE = 44;
const RING_STROKE_WIDTH = 3.5;
const RING_CENTER = RING_SIZE / 2;
const RING_RADIUS = (RING_SIZE - RING_STROKE_WIDTH) / 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;

function ProgressRing({ percent }: { percent: number }) {
  const { colors } = useTheme();
  return (
    <Svg width={RING_SIZE} height={RING_SIZE} style={StyleSheet.absoluteFill}>
      <Circle
        cx={RING_CENTER}
        cy={RING_CENTER}
        r={RING_RADIUS}
        fill="none"
        stroke={colors.infoSurface}
        strokeWidth={RING_STROKE_WIDTH}
      />
      <Circle
        cx={RING_CENTER}
        cy={RING_CENTER}
        r={RING_RADIUS}
        fill="none"
        stroke={colors.accentFill}
        strokeWidth={RING_STROKE_WIDTH}
        strokeLinecap="round"
        strokeDasharray={[(RING_LENGTH * percent) / 100, RING_LENGTH]}
        transform={`rotate(-90 ${RING_CENTER} ${RING_CENTER})`}
      />
    </Svg>
  );
}

export function UploadTile({ upload, onCancel }: { upload: PendingUpload; onCancel: () => void }) {
  const { t } = useLingui();
  const { formatPercent } = useNumberFormat();
  const percent = formatPercent(upload.percent / 100);
  const { fileName } = upload.file;
  return (
    <View>
      <MediaFrame className="aspect-square items-center justify-center">
        {upload.previewUri && (
          <Image
            source={upload.previewUri}
            contentFit="cover"
            style={[StyleSheet.absoluteFill, { opacity: 0.35 }]}
          />
        )}
        <Touchable
          accessibilityLabel={t`Cancel the upload of ${fileName}`}
          onPress={onCancel}
          className="size-11 items-center justify-center rounded-full bg-background"
        >
          <ProgressRing percent={upload.percent} />
          <Icon name="close" size={20} />
        </Touchable>
      </MediaFrame>
      <TileCaption icon="cloud-upload-outline" color="accentText" label={t`Uploading ${percent}`} />
    </View>
  );
}
