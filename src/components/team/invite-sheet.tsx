import { zodResolver } from '@hookform/resolvers/zod';
import { useLingui } from '@lingui/react/macro';
import { createInviteInputSchema } from '@yonkoma/domain/team/schemas';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';

import { EmailField } from '@/components/accounts/account-fields';
import { FormError } from '@/components/accounts/form-error';
import { SubmitFooter } from '@/components/accounts/submit-footer';
import { useFormSubmission } from '@/components/accounts/use-form-submission';
import { Sheet, type SheetProps, showToast } from '@/components/ui';
import { useCreateInviteMutation } from '@/hooks/mutation/team';

import { RoleChoices } from './role-choices';

/** The form outlives the sheet, so closing it by accident keeps the typed address. */
export function InviteSheet(sheetProps: Pick<SheetProps, 'isOpen' | 'onClose'>) {
  const { t } = useLingui();
  const mutation = useCreateInviteMutation();
  const form = useForm({
    resolver: zodResolver(createInviteInputSchema),
    defaultValues: { email: '', role: 'editor' },
  });
  const { field: role } = useController({ control: form.control, name: 'role' });
  const submission = useFormSubmission(
    form,
    async (input) => {
      const { invitedEmail: email } = await mutation.mutateAsync(input);
      sheetProps.onClose();
      form.resetField('email');
      showToast(t`Invite sent to ${email}`, { tone: 'success' });
    },
    { already_member: 'email', already_invited: 'email' },
  );

  return (
    <Sheet
      title={t`Invite someone`}
      footer={<SubmitFooter label={t`Send invite`} submission={submission} />}
      {...sheetProps}
    >
      <View className="gap-3 px-4 pb-2 pt-4">
        <EmailField control={form.control} name="email" autoComplete="off" returnKeyType="done" />
        <FormError message={submission.errorMessage} />
      </View>
      <RoleChoices value={role.value} onChange={role.onChange} />
    </Sheet>
  );
}
