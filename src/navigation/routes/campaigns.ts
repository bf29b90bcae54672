import { CampaignDetailScreen } from '@/screens/campaigns/campaign-detail-screen';
import { CampaignsScreen } from '@/screens/campaigns/campaigns-screen';
import { IdeaEditorScreen } from '@/screens/campaigns/idea-editor-screen';
import { WelcomeScreen } from '@/screens/campaigns/welcome-screen';

import type { RouteDefinition, RouteTable } from '../route-table';

export type CampaignParamList = {
  Welcome: undefined;
  IdeaEditor: { campaignId?: string } | undefined;
  CampaignDetail: { campaignId: string };
};

export const campaignRoutes: RouteTable<CampaignParamList> = {
  Welcome: { component: WelcomeScreen, stages: ['signed_out'] },
  IdeaEditor: { component: IdeaEditorScreen, presentation: 'modal' },
  CampaignDetail: { component: CampaignDetailScreen },
};

export const campaignsTab: RouteDefinition = { component: CampaignsScreen };
