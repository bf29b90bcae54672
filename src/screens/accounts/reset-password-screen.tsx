import { zodResolver } from '@hookform/resolvers/zod';
import { useLingui } from '@lingui/react/macro';
import { resetPasswordInputSchema } from '@yonkoma/domain/accounts/schemas';
import { useForm } from 'react-hook-form';

import { NewPasswordField } from '@/components/accounts/account-fields';
import { AuthLayout } from '@/components/accounts/auth-layout';
import { FormError } from '@/components/accounts/form-error';
import { isLinkError, LinkErrorState } from '@/components/accounts/link-states';
import { useFormSubmission } from '@/components/accounts/use-form-submission';
import { Button, Header, Screen, ScrollArea } from '@/components/ui';
import { useResetPasswordMutation } from '@/hooks/mutation/accounts';
import type { ScreenProps } from '@/navigation/param-lists';

const formSchema = resetPasswordInputSchema.omit({ token: true });

export function ResetPasswordScreen({ navigation, route }: ScreenProps<'ResetPassword'>) {
  const { t } = useLingui();
  const mutation = useResetPasswordMutation();
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { newPassword: '' } });
  const { submit, isSubmitting, errorMessage } = useFormSubmission(form, ({ newPassword }) =>
    mutation.mutateAsync({ token: route.params.token, newPassword }),
  );

  if (isLinkError(mutation.error)) {
    const onPress = () => navigation.replace('RequestLink', { purpose: 'reset-password' });
    return (
      <Screen>
        <Header title={t`Reset password`} hasBorder={false} />
        <ScrollArea>
          <LinkErrorState error={mutation.error} action={{ label: t`Send a new link`, onPress }} />
        </ScrollArea>
      </Screen>
    );
  }
  return (
    <AuthLayout
      title={t`Reset password`}
      message={t`A new password signs you out on other phones.`}
    >
      <NewPasswordField
        control={form.control}
        name="newPassword"
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <FormError message={errorMessage} />
      <Button label={t`Save and sign in`} isLoading={isSubmitting} onPress={submit} />
    </AuthLayout>
  );
}
