import type { LocalEntry } from '@yonkoma/domain/calendar/entries';
import type { Period } from '@yonkoma/domain/calendar/periods';
import type { LocalDate } from '@yonkoma/domain/time/local-date';
import type { WallClock } from '@yonkoma/domain/time/time-zone';

import type { SurfaceCallbacks } from './calendar-surface';
import type { EntryActions } from './entry-actions';

export interface CalendarViewProps extends SurfaceCallbacks {
  period: Period;
  selectedDate: LocalDate;
  now: WallClock;
  /** Undefined while the period loads. */
  entriesByDate: Map<LocalDate, LocalEntry[]> | undefined;
  actions: EntryActions;
  onSelectDate: (date: LocalDate) => void;
}
