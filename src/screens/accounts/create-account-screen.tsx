import { zodResolver } from '@hookform/resolvers/zod';
import { useLingui } from '@lingui/react/macro';
import { registerInputSchema } from '@yonkoma/domain/accounts/schemas';
import { useForm } from 'react-hook-form';

import {
  DisplayNameField,
  EmailField,
  NewPasswordField,
} from '@/components/accounts/account-fields';
import { AuthLayout } from '@/components/accounts/auth-layout';
import { FormError } from '@/components/accounts/form-error';
import { useFormSubmission } from '@/components/accounts/use-form-submission';
import { Button } from '@/components/ui';
import { useRegisterMutation } from '@/hooks/mutation/accounts';
import type { ScreenProps } from '@/navigation/param-lists';

const formSchema = registerInputSchema.omit({ locale: true, theme: true });

export function CreateAccountScreen({ navigation, route }: ScreenProps<'CreateAccount'>) {
  const { t } = useLingui();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { displayName: '', email: route.params?.email ?? '', password: '' },
  });
  const { submit, isSubmitting, errorMessage } = useFormSubmission(
    form,
    useRegisterMutation().mutateAsync,
    {
      email_taken: 'email',
    },
  );
  const { control, setFocus } = form;

  return (
    <AuthLayout title={t`Create account`} message={t`Plan, review and publish as a team.`}>
      <DisplayNameField
        control={control}
        name="displayName"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('email')}
      />
      <EmailField
        control={control}
        name="email"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <NewPasswordField
        control={control}
        name="password"
        label={t`Password`}
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <FormError message={errorMessage} />
      <Button label={t`Create account`} isLoading={isSubmitting} onPress={submit} />
      <Button
        label={t`I already have an account`}
        variant="link"
        onPress={() => navigation.popTo('SignIn', { email: form.getValues('email') })}
      />
    </AuthLayout>
  );
}
