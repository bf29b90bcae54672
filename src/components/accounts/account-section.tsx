import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import type { User } from '@yonkoma/domain/accounts/schemas';

import { Avatar, Row, Section, showToast, useConfirm } from '@/components/ui';
import { useSignOutEverywhereMutation, useSignOutMutation } from '@/hooks/mutation/accounts';
import { useConfirmSignOut } from '@/hooks/use-confirm-sign-out';
import { useOfflineReason } from '@/hooks/use-offline-reason';
import { getErrorMessage } from '@/i18n/errors';

export function AccountSection({ user }: { user: User }) {
  const { t } = useLingui();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const confirmSignOut = useConfirmSignOut();
  const offlineReason = useOfflineReason();
  const signOutMutation = useSignOutMutation();
  const signOutEverywhereMutation = useSignOutEverywhereMutation();
  const onlineRowProps = { isDisabled: offlineReason !== undefined, subtitle: offlineReason };

  async function signOut() {
    if (await confirmSignOut()) signOutMutation.mutate();
  }

  async function signOutEverywhere() {
    const isConfirmed = await confirm({
      title: t`Sign out everywhere?`,
      message: t`This signs you out on every phone, this one too. Unsent edits are lost.`,
      confirmLabel: t`Sign out everywhere`,
      isDestructive: true,
    });
    if (!isConfirmed) return;
    signOutEverywhereMutation.mutate(undefined, {
      onError: (error) => showToast(getErrorMessage(error), { tone: 'danger' }),
    });
  }

  return (
    <Section title={t`Account`}>
      <Row
        title={user.displayName}
        subtitle={user.email}
        leading={<Avatar name={user.displayName} id={user.id} />}
        onPress={() => navigation.navigate('Profile')}
      />
      <Row
        title={t`Password`}
        icon="key-outline"
        onPress={() => navigation.navigate('ChangePassword')}
        {...onlineRowProps}
      />
      <Row
        title={t`Sign out`}
        icon="log-out-outline"
        hasChevron={false}
        isDisabled={signOutMutation.isPending}
        onPress={() => void signOut()}
      />
      <Row
        title={t`Sign out everywhere`}
        icon="phone-portrait-outline"
        hasChevron={false}
        onPress={() => void signOutEverywhere()}
        {...onlineRowProps}
      />
      <Row
        title={t`Delete account`}
        icon="trash-outline"
        isDestructive
        onPress={() => navigation.navigate('DeleteAccount')}
        {...onlineRowProps}
      />
    </Section>
  );
}
