import { useLingui } from '@lingui/react/macro';
import type { Campaign } from '@yonkoma/domain/campaigns/schemas';
import { useState } from 'react';

import { type Idea, IdeaForm } from '@/components/campaigns/idea-form';
import { ForbiddenState, Header, QueryBoundary, Screen } from '@/components/ui';
import { usePermission } from '@/contexts/workspace';
import { useCreateCampaignMutation, useUpdateCampaignMutation } from '@/hooks/mutation/campaigns';
import { useCampaignQuery } from '@/hooks/query/campaigns';
import { useOfflineReason } from '@/hooks/use-offline-reason';
import { createId } from '@/lib/create-id';
import type { ScreenProps } from '@/navigation/param-lists';

const EMPTY_IDEA: Idea = { name: '', ideaTitle: '', ideaBody: '', ideaAssetIds: [], brandId: null };

function NewIdea({ onCreated }: { onCreated: (campaign: Campaign) => void }) {
  const { t } = useLingui();
  const [id] = useState(createId);
  const { mutate, isPending } = useCreateCampaignMutation();
  return (
    <IdeaForm
      initialIdea={EMPTY_IDEA}
      submitLabel={t`Create campaign`}
      isSaving={isPending}
      onSubmit={({ idea, allowLeaving }) =>
        mutate(
          { ...idea, id },
          {
            onSuccess: (campaign) => {
              allowLeaving();
              onCreated(campaign);
            },
          },
        )
      }
    />
  );
}

function ExistingIdea({ campaignId, onSaved }: { campaignId: string; onSaved: () => void }) {
  const { t } = useLingui();
  const query = useCampaignQuery(campaignId);
  const offlineReason = useOfflineReason();
  const { mutate, isPending } = useUpdateCampaignMutation(campaignId);
  const renderForm = ({ name, ideaTitle, ideaBody, ideaAssetIds, brandId }: Campaign) => (
    <IdeaForm
      initialIdea={{ name, ideaTitle, ideaBody, ideaAssetIds, brandId }}
      submitLabel={t`Save`}
      isSaving={isPending}
      disabledReason={offlineReason}
      onSubmit={({ changes, allowLeaving }) =>
        mutate(changes, {
          onSuccess: () => {
            allowLeaving();
            onSaved();
          },
        })
      }
    />
  );
  // Once loaded, the form outlives any later error, so that the typed text can still be copied.
  return (
    <QueryBoundary query={query.data ? { ...query, error: null } : query}>
      {renderForm}
    </QueryBoundary>
  );
}

export function IdeaEditorScreen({ navigation, route }: ScreenProps<'IdeaEditor'>) {
  const { t } = useLingui();
  const canEdit = usePermission('edit');
  const campaignId = route.params?.campaignId;
  const form = campaignId ? (
    <ExistingIdea campaignId={campaignId} onSaved={() => navigation.goBack()} />
  ) : (
    <NewIdea onCreated={({ id }) => navigation.replace('CampaignDetail', { campaignId: id })} />
  );
  return (
    <Screen>
      <Header title={campaignId ? t`Edit idea` : t`New idea`} isModal />
      {canEdit ? form : <ForbiddenState />}
    </Screen>
  );
}
