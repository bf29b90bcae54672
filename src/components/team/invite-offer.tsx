import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import type { InvitePreview } from '@yonkoma/domain/team/schemas';
import { View } from 'react-native';

import { Badge, Banner, Button, EmptyState } from '@/components/ui';
import { WorkspaceTile } from '@/components/workspace/workspace-tile';
import { usePendingLinksStore } from '@/contexts/pending-links';
import { useSignOutMutation } from '@/hooks/mutation/accounts';
import { useConfirmSignOut } from '@/hooks/use-confirm-sign-out';
import { ROLE_LABELS } from '@/i18n/labels';

function OtherAccountActions({ email, token }: { email: string; token: string }) {
  const { t } = useLingui();
  const confirmSignOut = useConfirmSignOut();
  const linksStore = usePendingLinksStore();
  const signOutMutation = useSignOutMutation();

  async function signOutAndReopenInvite() {
    if (!(await confirmSignOut())) return;
    await signOutMutation.mutateAsync();
    linksStore.setState({ heldLink: { kind: 'invite', token } });
  }

  return (
    <>
      <Banner
        tone="warning"
        icon="warning-outline"
        message={t`You’re signed in as ${email}.`}
        isInset
      />
      <Button
        label={t`Switch account`}
        isLoading={signOutMutation.isPending}
        onPress={() => void signOutAndReopenInvite()}
      />
    </>
  );
}

function SignedOutActions({ email }: { email: string }) {
  const { t } = useLingui();
  const navigation = useNavigation();
  return (
    <>
      <Button
        label={t`Create account`}
        onPress={() => navigation.navigate('CreateAccount', { email })}
      />
      <Button
        label={t`Sign in`}
        variant="secondary"
        onPress={() => navigation.navigate('SignIn', { email })}
      />
    </>
  );
}

interface InviteOfferProps {
  token: string;
  invite: InvitePreview;
  /** The address of the signed-in account, which is not the invited one. */
  currentEmail: string | undefined;
}

export function InviteOffer({ token, invite, currentEmail }: InviteOfferProps) {
  const { t } = useLingui();
  const { workspaceName: name, invitedEmail: email } = invite;
  return (
    <>
      <EmptyState
        illustration={<WorkspaceTile name={name} size={80} />}
        title={t`Join ${name}`}
        message={t`This invite is for ${email}.`}
      >
        <Badge label={t(ROLE_LABELS[invite.role])} tone="info" icon="person-outline" />
      </EmptyState>
      <View className="gap-2 p-4">
        {currentEmail === undefined ? (
          <SignedOutActions email={email} />
        ) : (
          <OtherAccountActions email={currentEmail} token={token} />
        )}
      </View>
    </>
  );
}
