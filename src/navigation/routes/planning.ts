import { CalendarFeedScreen } from '@/screens/planning/calendar-feed-screen';
import { CalendarScreen } from '@/screens/planning/calendar-screen';
import { CsvExportScreen } from '@/screens/planning/csv-export-screen';
import { CsvImportScreen } from '@/screens/planning/csv-import-screen';
import { PostingSlotsScreen } from '@/screens/planning/posting-slots-screen';

import type { RouteDefinition, RouteTable } from '../route-table';

export type PlanningParamList = {
  PostingSlots: { connectionId: string };
  CsvImport: undefined;
  CsvExport: undefined;
  CalendarFeed: undefined;
};

export const planningRoutes: RouteTable<PlanningParamList> = {
  PostingSlots: { component: PostingSlotsScreen },
  CsvImport: { component: CsvImportScreen },
  CsvExport: { component: CsvExportScreen },
  CalendarFeed: { component: CalendarFeedScreen },
};

export const calendarTab: RouteDefinition = { component: CalendarScreen };
