const light = {
  background: '#ffffff',
  surface: '#f3f4f6',
  accentSurface: '#eff6ff',
  border: '#e5e7eb',
  borderStrong: '#8b93a1',
  text: '#111827',
  textSecondary: '#4b5563',
  /** For text on `background` only; use `textSecondary` on `surface`. */
  textTertiary: '#6b7280',
  /** For graphics only; use `accentText` for text. */
  accent: '#3b82f6',
  accentText: '#2563eb',
  accentFill: '#2563eb',
  dangerFill: '#dc2626',
  /** Text on `accentFill`, `dangerFill` and `overlay`. */
  onFill: '#ffffff',
  /** The ground of a label that lies on a photo. */
  overlay: '#111827',
  scrim: '#1118277a',
  danger: '#b91c1c',
  dangerSurface: '#fee2e2',
  warning: '#92400e',
  warningSurface: '#fef3c7',
  success: '#166534',
  successSurface: '#dcfce7',
  info: '#1d4ed8',
  infoSurface: '#dbeafe',
  progress: '#6d28d9',
  progressSurface: '#ede9fe',
  changes: '#9d174d',
  changesSurface: '#fce7f3',
  approval: '#115e59',
  approvalSurface: '#ccfbf1',
  stageDraft: '#6b7280',
  stageReview: '#d97706',
  stageScheduled: '#3b82f6',
  stageResults: '#059669',
};

export type ColorName = keyof typeof light;
export type Palette = Record<ColorName, string>;

const dark: Palette = {
  background: '#111827',
  surface: '#1f2937',
  accentSurface: '#172a4d',
  border: '#374151',
  borderStrong: '#6b7280',
  text: '#f9fafb',
  textSecondary: '#d1d5db',
  textTertiary: '#9ca3af',
  accent: '#3b82f6',
  accentText: '#60a5fa',
  accentFill: '#2563eb',
  dangerFill: '#dc2626',
  onFill: '#ffffff',
  overlay: '#111827',
  scrim: '#0000007a',
  danger: '#fca5a5',
  dangerSurface: '#451a1a',
  warning: '#fcd34d',
  warningSurface: '#3b2a0e',
  success: '#86efac',
  successSurface: '#12351f',
  info: '#93c5fd',
  infoSurface: '#172a4d',
  progress: '#c4b5fd',
  progressSurface: '#2e2157',
  changes: '#f9a8d4',
  changesSurface: '#43172e',
  approval: '#5eead4',
  approvalSurface: '#0f3634',
  stageDraft: '#9ca3af',
  stageReview: '#fbbf24',
  stageScheduled: '#60a5fa',
  stageResults: '#34d399',
};

const INK = '#121212';
const PAPER = '#fffdf7';
const RED = '#cf1322';

const manga: Palette = {
  background: PAPER,
  surface: PAPER,
  accentSurface: PAPER,
  border: INK,
  borderStrong: INK,
  text: INK,
  textSecondary: '#4a4744',
  textTertiary: '#4a4744',
  accent: RED,
  accentText: RED,
  accentFill: RED,
  dangerFill: RED,
  onFill: '#ffffff',
  overlay: INK,
  scrim: '#1212127a',
  danger: RED,
  dangerSurface: PAPER,
  warning: INK,
  warningSurface: PAPER,
  success: INK,
  successSurface: PAPER,
  info: INK,
  infoSurface: PAPER,
  progress: INK,
  progressSurface: PAPER,
  changes: RED,
  changesSurface: PAPER,
  approval: RED,
  approvalSurface: PAPER,
  stageDraft: INK,
  stageReview: INK,
  stageScheduled: INK,
  stageResults: INK,
};

export const palettes = { light, dark, manga };
export type ThemeName = keyof typeof palettes;

/** Pairs of a text color and the fill that it has AA contrast on. */
export const TONES = {
  neutral: { text: 'textSecondary', fill: 'surface' },
  danger: { text: 'danger', fill: 'dangerSurface' },
  warning: { text: 'warning', fill: 'warningSurface' },
  success: { text: 'success', fill: 'successSurface' },
  info: { text: 'info', fill: 'infoSurface' },
  progress: { text: 'progress', fill: 'progressSurface' },
  changes: { text: 'changes', fill: 'changesSurface' },
  approval: { text: 'approval', fill: 'approvalSurface' },
  inverted: { text: 'background', fill: 'text' },
  overlay: { text: 'onFill', fill: 'overlay' },
} as const satisfies Record<string, { text: ColorName; fill: ColorName }>;
export type Tone = keyof typeof TONES;

/** Keyed by Tailwind's `rounded-*` suffix. The manga theme sets each to 0. */
export const RADII = { sm: 4, md: 6, lg: 8, xl: 12, '2xl': 20 };
export type Radii = typeof RADII;

export const DURATIONS = { tab: 200, sheet: 280, fill: 320, skeleton: 1200, stamp: 160 };

export const MIN_TARGET_SIZE = 44;
export const PANEL_BORDER_WIDTH = 3;
export const CONTROL_BORDER_WIDTH = 2;

/** `accentText` becomes `accent-text`: the suffix of its Tailwind classes and CSS variable. */
export function toKebabCase(tokenName: string): string {
  return tokenName.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}
