import { zodResolver } from '@hookform/resolvers/zod';
import { useLingui } from '@lingui/react/macro';
import { loginInputSchema } from '@yonkoma/domain/accounts/schemas';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';

import { EmailField, PasswordField } from '@/components/accounts/account-fields';
import { AuthLayout } from '@/components/accounts/auth-layout';
import { FormError } from '@/components/accounts/form-error';
import { useFormSubmission } from '@/components/accounts/use-form-submission';
import { Button, Text } from '@/components/ui';
import { type LinkPurpose, useLoginMutation } from '@/hooks/mutation/accounts';
import type { ScreenProps } from '@/navigation/param-lists';

export function SignInScreen({ navigation, route }: ScreenProps<'SignIn'>) {
  const { t } = useLingui();
  const form = useForm({
    resolver: zodResolver(loginInputSchema),
    defaultValues: { email: route.params?.email ?? '', password: '' },
  });
  const { submit, isSubmitting, errorMessage } = useFormSubmission(
    form,
    useLoginMutation().mutateAsync,
  );

  const requestLink = (purpose: LinkPurpose) =>
    navigation.navigate('RequestLink', { purpose, email: form.getValues('email') });

  return (
    <AuthLayout title={t`Sign in`} message={t`Plan, review and publish as a team.`}>
      <EmailField
        control={form.control}
        name="email"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <View className="gap-1">
        <PasswordField
          control={form.control}
          name="password"
          returnKeyType="go"
          onSubmitEditing={submit}
        />
        <Button
          label={t`Forgot password?`}
          variant="link"
          size="small"
          className="self-end"
          onPress={() => requestLink('reset-password')}
        />
      </View>
      <FormError message={errorMessage} />
      <View className="gap-2">
        <Button label={t`Sign in`} isLoading={isSubmitting} onPress={submit} />
        <Button
          label={t`E-mail me a sign-in link`}
          variant="secondary"
          icon="link-outline"
          onPress={() => requestLink('magic-link')}
        />
      </View>
      <View className="grow items-center justify-end">
        <Text color="textSecondary">{t`New to Yonkoma?`}</Text>
        <Button
          label={t`Create account`}
          variant="link"
          size="small"
          onPress={() => navigation.navigate('CreateAccount', { email: form.getValues('email') })}
        />
      </View>
    </AuthLayout>
  );
}
