import { zodResolver } from '@hookform/resolvers/zod';
import { useLingui } from '@lingui/react/macro';
import { type Account, passwordConfirmationInputSchema } from '@yonkoma/domain/accounts/schemas';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';

import { IconCircle, ScrollArea, showToast, Text, useConfirm } from '@/components/ui';
import { useDeleteAccountMutation } from '@/hooks/mutation/accounts';

import { PasswordField } from './account-fields';
import { FormError } from './form-error';
import { SubmitFooter } from './submit-footer';
import { useFormSubmission } from './use-form-submission';

export function DeleteAccountForm({ account }: { account: Account }) {
  const { t } = useLingui();
  const confirm = useConfirm();
  const mutation = useDeleteAccountMutation();
  const form = useForm({
    resolver: zodResolver(passwordConfirmationInputSchema),
    defaultValues: { currentPassword: '' },
  });

  async function deleteAccount(confirmation: { currentPassword: string }) {
    const isConfirmed = await confirm({
      title: t`Delete your account?`,
      message: t`This can’t be undone.`,
      confirmLabel: t`Delete`,
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await mutation.mutateAsync(confirmation);
    showToast(t`Your account was deleted.`);
  }
  const submission = useFormSubmission(form, deleteAccount, {
    password_incorrect: 'currentPassword',
  });

  return (
    <>
      <ScrollArea isPadded>
        <View className="items-center gap-3 py-2">
          <IconCircle icon="trash-outline" tone="danger" size={64} />
          <Text variant="header" align="center">
            {account.email}
          </Text>
          <Text color="textSecondary" align="center">
            {t`Your name, e-mail address and sign-in details are deleted for good. What you wrote in other people’s workspaces stays there, without your name.`}
          </Text>
        </View>
        {account.hasPassword && (
          <PasswordField control={form.control} name="currentPassword" returnKeyType="done" />
        )}
        <FormError message={submission.errorMessage} />
      </ScrollArea>
      <SubmitFooter label={t`Delete account`} variant="danger" submission={submission} />
    </>
  );
}
