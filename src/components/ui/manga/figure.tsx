import { View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { palettes } from '@/theme/tokens';

import { selectById } from '../select-by-id';
import { TextureFill } from './texture';

const { text: INK, background: PAPER, accent: RED } = palettes.manga;

const BODY = 'M-27 62Q-27 24 0 24Q27 24 27 62Z';
const ARMS = 'M-20 38Q-36 30-40 12M20 38Q36 30 40 12';
const BEANIE = 'M-26-12C-26-40 26-40 26-12Z';

const HAIR_STYLES = [
  <G key="bob">
    <Path
      d="M-31 16C-38-18-20-31 0-31S38-18 31 16L24 18Q27 2 22-8L12-7L9-14L6-7L-22-8Q-27 2-24 18Z"
      fill={INK}
    />
    <Path d="M-17-19q6-6 14-6" stroke={PAPER} fill="none" />
  </G>,
  <G key="buns" fill={INK}>
    <Circle cx={26} cy={-19} r={9} />
    <Circle cx={-26} cy={-19} r={9} />
    <Path d="M-28-3C-28-22-14-28 0-28S28-22 28-3Q10-6 0-18Q-10-7-28-3Z" />
    <G fill="none" strokeWidth={1.8}>
      <Circle cx={-13} cy={3} r={8} />
      <Circle cx={8} cy={3} r={8} />
      <Path d="M-5 2h5" />
    </G>
  </G>,
  <G key="beanie">
    <Path d={BEANIE} fill={PAPER} />
    <G stroke="none">
      <TextureFill texture="dense" path={BEANIE} size={{ width: 52, height: 28 }} />
    </G>
    <Rect x={-29} y={-16} width={58} height={10} rx={3} fill={INK} />
  </G>,
  <Path
    key="fringe"
    d="M-29 4C-34-20-18-31 0-30L6-38L8-29C24-28 33-16 29 4L22-10L17-5L11-14L2-7L-3-15L-13-7L-18-12Z"
    fill={INK}
  />,
] as const;

const OPEN_EYES = (
  <G fill={INK} stroke="none">
    <Ellipse cx={-13} cy={3} rx={2.7} ry={4} />
    <Ellipse cx={8} cy={3} rx={2.7} ry={4} />
  </G>
);
const CLOSED_EYES = <Path d="M-18 4q5-7 10 0M3 4q5-7 10 0" fill="none" />;

const FACES = {
  ask: (
    <>
      {OPEN_EYES}
      <Path d="M-6 14q4 3 8 0" fill="none" />
    </>
  ),
  alert: (
    <>
      {OPEN_EYES}
      <Ellipse cx={-2} cy={16} rx={3.4} ry={4.2} fill={INK} />
      <Path d="M38-6q7 11 0 13q-7-2 0-13Z" fill={PAPER} strokeWidth={1.8} />
    </>
  ),
  reply: (
    <>
      {CLOSED_EYES}
      <Path d="M-9 12q7 8 14 0" fill="none" />
    </>
  ),
  approve: (
    <>
      {CLOSED_EYES}
      <Path d="M-10 10h15q-1 11-7.5 11t-7.5-11Z" fill={RED} />
    </>
  ),
};

export type Mood = keyof typeof FACES;

const TORSO = (
  <>
    <Path d={BODY} fill={INK} />
    <Ellipse rx={28} ry={26} fill={PAPER} />
  </>
);

/** A paper-colored margin that separates the figure from the texture behind it. */
const HALO = (
  <G fill={PAPER} stroke={PAPER} strokeWidth={10}>
    <Path d={BODY} />
    <Ellipse cy={-2} rx={31} ry={29} />
  </G>
);

const RAISED_ARMS = (
  <>
    <Path d={ARMS} fill="none" stroke={PAPER} strokeWidth={17} />
    <Path d={ARMS} fill="none" strokeWidth={10} />
    <Circle cx={-41} cy={8} r={6} fill={PAPER} />
    <Circle cx={41} cy={8} r={6} fill={PAPER} />
  </>
);

const BLUSH = (
  <Path d="M-22 15l2-3M-18 15.5l2-3M13 15.5l2-3M17 15l2-3" stroke={RED} strokeWidth={1.4} />
);

interface FigureProps {
  /** Selects the hair, so that a member always has the same figure. */
  memberId: string;
  mood?: Mood;
  size?: number;
}

export function Figure({ memberId, mood = 'ask', size = 96 }: FigureProps) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-50 -42 100 100">
        <G stroke={INK} strokeWidth={2.4} strokeLinecap="round" strokeLinejoin="round">
          {HALO}
          {mood === 'approve' && RAISED_ARMS}
          {TORSO}
          {FACES[mood]}
          {selectById(HAIR_STYLES, memberId)}
          {BLUSH}
        </G>
      </Svg>
    </View>
  );
}
