import { useLingui } from '@lingui/react/macro';

import { InviteRow } from '@/components/team/invite-row';
import { InviteSheet } from '@/components/team/invite-sheet';
import { LeaveWorkspaceRow } from '@/components/team/leave-workspace-row';
import { MemberRow } from '@/components/team/member-row';
import {
  Button,
  Footer,
  Header,
  Note,
  QueryBoundary,
  Screen,
  ScrollArea,
  Section,
  useSheet,
} from '@/components/ui';
import { useIsDemo } from '@/contexts/session';
import { usePermission } from '@/contexts/workspace';
import { useInvitesQuery, useMembersQuery } from '@/hooks/query/team';
import { useOfflineReason } from '@/hooks/use-offline-reason';

export function TeamScreen() {
  const { t } = useLingui();
  const isDemo = useIsDemo();
  const isOwner = usePermission('manage');
  const offlineReason = useOfflineReason();
  const membersQuery = useMembersQuery();
  const invitesQuery = useInvitesQuery();
  const inviteSheet = useSheet();
  const canManage = isOwner && !isDemo && offlineReason === undefined;

  return (
    <Screen>
      <Header title={t`Team`} />
      <ScrollArea onRefresh={() => Promise.all([membersQuery.refetch(), invitesQuery.refetch()])}>
        <QueryBoundary query={membersQuery}>
          {(members) => (
            <>
              <Section title={t`Members`} detail={members.length}>
                {members.map((member) => (
                  <MemberRow key={member.userId} member={member} canManage={canManage} />
                ))}
              </Section>
              <QueryBoundary query={invitesQuery} skeleton={null}>
                {(invites) =>
                  invites.length > 0 && (
                    <Section title={t`Pending invites`} detail={invites.length}>
                      {invites.map((invite) => (
                        <InviteRow key={invite.id} invite={invite} canManage={canManage} />
                      ))}
                    </Section>
                  )
                }
              </QueryBoundary>
              {isDemo && (
                <Note
                  text={t`The demo has one member for each role. Inviting people needs an account.`}
                />
              )}
              {!isDemo && !isOwner && (
                <Section>
                  <LeaveWorkspaceRow />
                </Section>
              )}
            </>
          )}
        </QueryBoundary>
      </ScrollArea>
      {isOwner && !isDemo && (
        <Footer note={offlineReason}>
          <Button
            label={t`Invite someone`}
            icon="person-add-outline"
            isDisabled={!canManage}
            onPress={inviteSheet.open}
          />
        </Footer>
      )}
      <InviteSheet {...inviteSheet.sheetProps} />
    </Screen>
  );
}
