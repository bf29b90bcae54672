export { Avatar, DestinationIcon, DestinationOverlay, IconCircle } from './avatar';
export { Badge, IconLabel, StatusChip } from './badge';
export { Banner } from './banner';
export { Button, type ButtonProps, IconButton } from './button';
export { Canvas } from './canvas';
export { Chip, ChipRow } from './chip';
export { useConfirm } from './confirm';
export { EmptyState } from './empty-state';
export { FormTextField } from './form-text-field';
export { Header, HeaderBannersContext } from './header';
export { Icon, type IconName } from './icon';
export { List } from './list';
export { Logo } from './logo';
export { Figure, type Mood } from './manga/figure';
export { InkFrame, InkMask } from './manga/ink-frame';
export { SpeechBubble, SpeechPanel } from './manga/speech-bubble';
export { Stamp } from './manga/stamp';
export { Screentone, type Texture } from './manga/texture';
export { mergeClasses } from './merge-classes';
export { MenuSheet, type Option, OptionSheet } from './option-sheet';
export { Pager } from './pager';
export { ProgressBar } from './progress-bar';
export {
  ErrorState,
  ForbiddenState,
  NoMatchState,
  NotFoundState,
  QueryBoundary,
} from './query-boundary';
export { ListItem, Row, type RowProps, useRowSlant } from './row';
export { Footer, Screen, ScrollArea } from './screen';
export { Divider, Note, Panel, Section, SectionHeader } from './section';
export { Sheet, type SheetProps, useSheet } from './sheet';
export { SheetHost } from './sheet-host';
export { Skeleton, SkeletonGroup, SkeletonRows } from './skeleton';
export { Spinner } from './spinner';
export { StageBar } from './stage-bar';
export { CheckMark, CheckRow, Switch, SwitchRow } from './switch';
export { COMPACT_FONT_SCALE, Text, type TextProps } from './text';
export { FieldError, Input, SearchField, TextField, type TextFieldProps } from './text-field';
export { showToast } from './toast';
export { type Tab, TopTabs } from './top-tabs';
export { Touchable } from './touchable';
export { useIsNarrowScreen } from './use-is-narrow-screen';
