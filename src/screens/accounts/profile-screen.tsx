import { zodResolver } from '@hookform/resolvers/zod';
import { useLingui } from '@lingui/react/macro';
import { updateProfileInputSchema } from '@yonkoma/domain/accounts/schemas';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';

import { DisplayNameField } from '@/components/accounts/account-fields';
import { FormError } from '@/components/accounts/form-error';
import { SubmitFooter } from '@/components/accounts/submit-footer';
import { useFormSubmission } from '@/components/accounts/use-form-submission';
import { Avatar, Header, Screen, ScrollArea, Text } from '@/components/ui';
import { useSession } from '@/contexts/session';
import { useUpdateProfileMutation } from '@/hooks/mutation/accounts';
import { useUnsavedChangesGuard } from '@/hooks/use-unsaved-changes-guard';
import type { ScreenProps } from '@/navigation/param-lists';

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>) {
  const { t } = useLingui();
  const user = useSession((state) => state.user);
  const mutation = useUpdateProfileMutation();
  const form = useForm({
    resolver: zodResolver(updateProfileInputSchema),
    defaultValues: { displayName: user?.displayName },
  });
  const { isDirty } = form.formState;
  const allowLeaving = useUnsavedChangesGuard(isDirty);
  const submission = useFormSubmission(form, async (profile) => {
    await mutation.mutateAsync(profile);
    allowLeaving();
    navigation.goBack();
  });

  return (
    <Screen>
      <Header title={t`Profile`} />
      <ScrollArea isPadded>
        {user && (
          <View className="items-center gap-2 py-2">
            <Avatar name={user.displayName} id={user.id} size={80} />
            <Text color="textSecondary" align="center" selectable>
              {user.email}
            </Text>
          </View>
        )}
        <DisplayNameField control={form.control} name="displayName" returnKeyType="done" />
        <FormError message={submission.errorMessage} />
      </ScrollArea>
      <SubmitFooter label={t`Save`} submission={submission} isDisabled={!isDirty} />
    </Screen>
  );
}
