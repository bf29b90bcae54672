import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';

import { SubmitFooter } from '@/components/accounts/submit-footer';
import { useFormSubmission } from '@/components/accounts/use-form-submission';
import { ForbiddenState, Header, Note, Screen, ScrollArea } from '@/components/ui';
import { OwnershipSection } from '@/components/workspace/ownership-section';
import { useWorkspaceForm, WorkspaceFields } from '@/components/workspace/workspace-fields';
import { useIsDemo } from '@/contexts/session';
import { usePermission, useWorkspace } from '@/contexts/workspace';
import { useUpdateWorkspaceMutation } from '@/hooks/mutation/workspaces';
import { useUnsavedChangesGuard } from '@/hooks/use-unsaved-changes-guard';

function WorkspaceSettingsForm() {
  const { t } = useLingui();
  const navigation = useNavigation();
  const isDemo = useIsDemo();
  const { name, defaultLocale, timeZone } = useWorkspace();
  const mutation = useUpdateWorkspaceMutation();
  const form = useWorkspaceForm({ name, defaultLocale, timeZone });
  const { isDirty, dirtyFields } = form.formState;
  const allowLeaving = useUnsavedChangesGuard(isDirty);
  const submission = useFormSubmission(form, async (settings) => {
    await mutation.mutateAsync(settings);
    leaveScreen();
  });

  function leaveScreen() {
    allowLeaving();
    navigation.goBack();
  }

  return (
    <>
      <ScrollArea>
        <WorkspaceFields control={form.control} errorMessage={submission.errorMessage} />
        {dirtyFields.timeZone && (
          <Note text={t`Scheduled posts go out at the same moment, shown in the new time zone.`} />
        )}
        {!isDemo && <OwnershipSection onTransferred={leaveScreen} />}
      </ScrollArea>
      <SubmitFooter label={t`Save`} submission={submission} isDisabled={!isDirty} />
    </>
  );
}

export function WorkspaceSettingsScreen() {
  const { t } = useLingui();
  return (
    <Screen>
      <Header title={t`Workspace settings`} />
      {usePermission('manage') ? <WorkspaceSettingsForm /> : <ForbiddenState />}
    </Screen>
  );
}
