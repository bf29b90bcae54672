import { zodResolver } from '@hookform/resolvers/zod';
import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import { type Account, changePasswordInputSchema } from '@yonkoma/domain/accounts/schemas';
import { useForm } from 'react-hook-form';

import { NewPasswordField, PasswordField } from '@/components/accounts/account-fields';
import { FormError } from '@/components/accounts/form-error';
import { SubmitFooter } from '@/components/accounts/submit-footer';
import { useFormSubmission } from '@/components/accounts/use-form-submission';
import {
  Button,
  Header,
  QueryBoundary,
  Screen,
  ScrollArea,
  showToast,
  Text,
} from '@/components/ui';
import { useChangePasswordMutation } from '@/hooks/mutation/accounts';
import { useAccountQuery } from '@/hooks/query/accounts';

function ChangePasswordForm({ account }: { account: Account }) {
  const { t } = useLingui();
  const navigation = useNavigation();
  const mutation = useChangePasswordMutation();
  const form = useForm({
    resolver: zodResolver(changePasswordInputSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const submission = useFormSubmission(
    form,
    async (passwords) => {
      await mutation.mutateAsync(passwords);
      showToast(t`Password saved`, { tone: 'success' });
      navigation.goBack();
    },
    { password_incorrect: 'currentPassword' },
  );

  return (
    <>
      <ScrollArea isPadded>
        <Text color="textSecondary">{t`A new password signs you out on other phones.`}</Text>
        {account.hasPassword && (
          <PasswordField
            control={form.control}
            name="currentPassword"
            label={t`Current password`}
            returnKeyType="next"
            onSubmitEditing={() => form.setFocus('newPassword')}
          />
        )}
        <NewPasswordField
          control={form.control}
          name="newPassword"
          returnKeyType="done"
          onSubmitEditing={submission.submit}
        />
        <FormError message={submission.errorMessage} />
        {account.hasPassword && (
          <Button
            label={t`Forgot password?`}
            variant="link"
            size="small"
            className="self-start"
            onPress={() =>
              navigation.navigate('RequestLink', {
                purpose: 'reset-password',
                email: account.email,
              })
            }
          />
        )}
      </ScrollArea>
      <SubmitFooter label={t`Save`} submission={submission} />
    </>
  );
}

export function ChangePasswordScreen() {
  const { t } = useLingui();
  return (
    <Screen>
      <Header title={t`Password`} />
      <QueryBoundary query={useAccountQuery()}>
        {(account) => <ChangePasswordForm account={account} />}
      </QueryBoundary>
    </Screen>
  );
}
