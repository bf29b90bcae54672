import { useLingui } from '@lingui/react/macro';
import { type Stage, STAGES } from '@yonkoma/domain/versions/stages';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { G, Path } from 'react-native-svg';

import { Canvas, mergeClasses, type Texture } from '@/components/ui';
import { TextureFill } from '@/components/ui/manga/texture';
import { STAGE_LABELS } from '@/i18n/labels';
import { useTheme } from '@/theme/theme';
import { PANEL_BORDER_WIDTH, type Tone, TONES } from '@/theme/tokens';

import { DraftScene, ResultsScene, ReviewScene, SceneText, ScheduleScene } from './welcome-scenes';

/** The drawing is laid out at this size and then scaled to the space that the screen has left. */
const SIZE = { width: 358, height: 412 };

interface PanelLayout {
  path: string;
  tone: Tone;
  texture: Texture;
  origin: { start: number; top: number };
  scene: ReactNode;
}

const PANELS: Record<Stage, PanelLayout> = {
  draft: {
    path: 'M4 4H174L159 189L4 197Z',
    tone: 'neutral',
    texture: 'light',
    origin: { start: 0, top: 0 },
    scene: <DraftScene />,
  },
  review: {
    path: 'M190 4H354V178L175 188Z',
    tone: 'warning',
    texture: 'speedLines',
    origin: { start: 184, top: 0 },
    scene: <ReviewScene />,
  },
  scheduled: {
    path: 'M4 213L190 203L174 388H4Z',
    tone: 'info',
    texture: 'fine',
    origin: { start: 0, top: 210 },
    scene: <ScheduleScene />,
  },
  results: {
    path: 'M206 202L354 194V406L328 388H190Z',
    tone: 'success',
    texture: 'light',
    origin: { start: 202, top: 200 },
    scene: <ResultsScene />,
  },
};

function PanelShape({ path, tone, texture }: PanelLayout) {
  const { colors, isManga } = useTheme();
  const fill = colors[TONES[tone].fill];
  if (!isManga)
    return <Path d={path} fill={fill} stroke={fill} strokeWidth={8} strokeLinejoin="round" />;
  return (
    <G>
      <TextureFill texture={texture} path={path} size={SIZE} />
      <Path d={path} fill="none" stroke={colors.text} strokeWidth={PANEL_BORDER_WIDTH} />
    </G>
  );
}

/** The four stages as a four-panel comic. */
export function WelcomePanels() {
  const { t, i18n } = useLingui();
  const { isManga } = useTheme();
  const [scale, setScale] = useState(0);
  return (
    <View
      aria-hidden
      className="min-h-56 flex-1 items-center justify-center"
      onLayout={({ nativeEvent: { layout } }) =>
        setScale(Math.min(layout.width / SIZE.width, layout.height / SIZE.height))
      }
    >
      {scale > 0 && (
        <View className="absolute" style={[SIZE, { transform: [{ scale }] }]}>
          <Canvas
            draw={() => STAGES.map((stage) => <PanelShape key={stage} {...PANELS[stage]} />)}
          />
          {STAGES.map((stage, index) => (
            <View
              key={stage}
              className="absolute h-[190px] w-[172px] px-3.5 pt-3"
              style={PANELS[stage].origin}
            >
              <View className={mergeClasses('max-w-32 self-start', isManga && 'bg-text px-2')}>
                <SceneText
                  variant="section"
                  color={isManga ? 'background' : TONES[PANELS[stage].tone].text}
                  numberOfLines={1}
                >
                  {`${i18n.number(index + 1)}  ${t(STAGE_LABELS[stage])}`}
                </SceneText>
              </View>
              {PANELS[stage].scene}
            </View>
          ))}
        </View>
      )}
    </View>
  );
}
