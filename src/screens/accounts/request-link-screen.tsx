import { zodResolver } from '@hookform/resolvers/zod';
import { useLingui } from '@lingui/react/macro';
import { linkRequestInputSchema } from '@yonkoma/domain/accounts/schemas';
import { useForm } from 'react-hook-form';

import { EmailField } from '@/components/accounts/account-fields';
import { AuthLayout } from '@/components/accounts/auth-layout';
import { FormError } from '@/components/accounts/form-error';
import { useFormSubmission } from '@/components/accounts/use-form-submission';
import { Button, EmptyState, Header, Screen, ScrollArea } from '@/components/ui';
import { useRequestLinkMutation } from '@/hooks/mutation/accounts';
import type { ScreenProps } from '@/navigation/param-lists';

export function RequestLinkScreen({ route }: ScreenProps<'RequestLink'>) {
  const { t } = useLingui();
  const { purpose } = route.params;
  const mutation = useRequestLinkMutation(purpose);
  const form = useForm({
    resolver: zodResolver(linkRequestInputSchema),
    defaultValues: { email: route.params.email ?? '' },
  });
  const { submit, isSubmitting, errorMessage } = useFormSubmission(form, mutation.mutateAsync);
  const { title, message } =
    purpose === 'magic-link'
      ? { title: t`Sign-in link`, message: t`We’ll e-mail you a link that signs you in.` }
      : { title: t`Reset password`, message: t`We’ll e-mail you a link to choose a new password.` };

  if (mutation.isSuccess) {
    const { email } = mutation.variables;
    return (
      <Screen>
        <Header title={title} hasBorder={false} />
        <ScrollArea>
          <EmptyState
            icon="mail-open-outline"
            title={t`Check your e-mail`}
            message={t`If ${email} has an account, a link is on its way. Open it on this phone.`}
            action={{ label: t`Send a new link`, variant: 'secondary', onPress: mutation.reset }}
          />
        </ScrollArea>
      </Screen>
    );
  }
  return (
    <AuthLayout title={title} message={message}>
      <EmailField
        control={form.control}
        name="email"
        returnKeyType="send"
        onSubmitEditing={submit}
      />
      <FormError message={errorMessage} />
      <Button label={t`Send link`} isLoading={isSubmitting} onPress={submit} />
    </AuthLayout>
  );
}
