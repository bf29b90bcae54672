import type { CampaignRecord } from '@yonkoma/domain/campaigns/schemas';

export interface CampaignTables {
  campaigns: CampaignRecord;
}
