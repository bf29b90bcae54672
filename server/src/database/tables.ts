import type { AccountTables } from '../accounts/tables';
import type { ActivityTables } from '../activity/tables';
import type { AssetTables } from '../assets/tables';
import type { BrandTables } from '../brands/tables';
import type { CalendarTables } from '../calendar/tables';
import type { CampaignTables } from '../campaigns/tables';
import type { CommentTables } from '../comments/tables';
import type { ConnectionTables } from '../connections/tables';
import type { GuestReviewTables } from '../guest-reviews/tables';
import type { JobTables } from '../jobs/tables';
import type { NotificationTables } from '../notifications/tables';
import type { ResultTables } from '../results/tables';
import type { SlotTables } from '../slots/tables';
import type { TeamTables } from '../team/tables';
import type { VersionTables } from '../versions/tables';
import type { WorkerTables } from '../worker/tables';
import type { WorkspaceTables } from '../workspaces/tables';

export type Tables = AccountTables &
  ActivityTables &
  AssetTables &
  BrandTables &
  CalendarTables &
  CampaignTables &
  CommentTables &
  ConnectionTables &
  GuestReviewTables &
  JobTables &
  NotificationTables &
  ResultTables &
  SlotTables &
  TeamTables &
  VersionTables &
  WorkerTables &
  WorkspaceTables;
