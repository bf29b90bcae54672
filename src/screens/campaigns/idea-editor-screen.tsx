import { useLingui } from '@lingui/react/macro';
import type { Campaign } from '@yonkoma/domain/campaigns/schemas';

import { type Idea, IdeaForm } from '@/components/campaigns/idea-form';
import { ForbiddenState, Header, QueryBoundary, Screen } from '@/components/ui';
import { usePermission } from '@/contexts/workspace';
import { useCreateCampaignMutation, useUpdateCampaignMutation } from '@/hooks/mutation/campaigns';
import { useCampaignQuery } from '@/hooks/query/campaigns';
import { useOfflineReason } from '@/hooks/use-offline-reason';
import type { UnsavedForm } from '@/hooks/use-unsaved-form';
import type { ScreenProps } from '@/navigation/param-lists';

const EMPTY_IDEA: Idea = { name: '', ideaTitle: '', ideaBody: '', ideaAssetIds: [], brandId: null };

function NewIdea({ onCreated }: { onCreated: (campaign: Campaign) => void }) {
  const { t } = useLingui();
  const { mutateAsync, isPending } = useCreateCampaignMutation();

  function createCampaign(idea: Idea, { getNewRecordId, finishEditing }: UnsavedForm): void {
    const onSuccess = (campaign: Campaign) => {
      finishEditing();
      onCreated(campaign);
    };
    // After a 401 the outbox has the idea, but the form has unmounted and `onSuccess` is skipped.
    mutateAsync({ ...idea, id: getNewRecordId() }, { onSuccess }).then(
      finishEditing,
      () => undefined,
    );
  }

  return (
    <IdeaForm
      initialIdea={EMPTY_IDEA}
      submitLabel={t`Create campaign`}
      isSaving={isPending}
      onSubmit={createCampaign}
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
      campaignId={campaignId}
      initialIdea={{ name, ideaTitle, ideaBody, ideaAssetIds, brandId }}
      submitLabel={t`Save`}
      isSaving={isPending}
      disabledReason={offlineReason}
      onSubmit={(idea, { pickChanges, finishEditing }) =>
        mutate(pickChanges(idea), {
          onSuccess: () => {
            finishEditing();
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
