import { useLingui } from '@lingui/react/macro';
import { isTimeZone } from '@yonkoma/domain/time/time-zone';
import { useState } from 'react';

import { SubmitFooter } from '@/components/accounts/submit-footer';
import { useFormSubmission } from '@/components/accounts/use-form-submission';
import { Header, Screen, ScrollArea } from '@/components/ui';
import { useWorkspaceForm, WorkspaceFields } from '@/components/workspace/workspace-fields';
import { useDeviceServices } from '@/contexts/device-services';
import { useSession } from '@/contexts/session';
import { useCreateWorkspaceMutation } from '@/hooks/mutation/workspaces';
import { useUnsavedChangesGuard } from '@/hooks/use-unsaved-changes-guard';
import { createId } from '@/lib/create-id';
import { useSettingsStore } from '@/store/settings';

export function NewWorkspaceScreen() {
  const { t } = useLingui();
  const [id] = useState(createId);
  const phoneTimeZone = useDeviceServices().getTimeZone();
  const locale = useSettingsStore((state) => state.locale);
  const selectWorkspace = useSession((state) => state.selectWorkspace);
  const mutation = useCreateWorkspaceMutation();
  const form = useWorkspaceForm({
    name: '',
    defaultLocale: locale,
    // A phone can be set to a bare offset, which is no IANA name.
    timeZone: isTimeZone(phoneTimeZone) ? phoneTimeZone : 'UTC',
  });
  const allowLeaving = useUnsavedChangesGuard(form.formState.isDirty);
  const submission = useFormSubmission(form, async (settings) => {
    await mutation.mutateAsync({ ...settings, id });
    allowLeaving();
    await selectWorkspace(id);
  });

  return (
    <Screen>
      <Header title={t`New workspace`} />
      <ScrollArea>
        <WorkspaceFields control={form.control} errorMessage={submission.errorMessage} />
      </ScrollArea>
      <SubmitFooter label={t`Create workspace`} submission={submission} />
    </Screen>
  );
}
