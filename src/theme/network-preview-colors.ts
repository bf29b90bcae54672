/** The networks' own colors, for previews only. Each ground keeps its text at a contrast of 4.5. */
export const CHAT_PREVIEW_COLORS = {
  line: { header: '#97b0d6', wall: '#a4bce2', dateChip: '#4f6b99' },
  viber: { header: '#ffffff', wall: '#e6e4f7', dateChip: '#5b4bc4' },
  whatsapp: { header: '#ffffff', wall: '#efe7de', dateChip: '#54656f' },
};

export const TWITCH_PREVIEW_COLORS = {
  background: '#18181b',
  announcement: '#26262c',
  accent: '#9146ff',
  name: '#bf94ff',
};

export const VIDEO_PREVIEW_BACKGROUND = '#000000';
