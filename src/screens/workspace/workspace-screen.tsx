import { useLingui } from '@lingui/react/macro';
import { useQueryClient } from '@tanstack/react-query';

import { ActivityBell } from '@/components/activity/activity-bell';
import { Avatar, Header, IconButton, Row, Screen, ScrollArea, Section } from '@/components/ui';
import { ContentSection } from '@/components/workspace/content-section';
import { OverlappingIcons } from '@/components/workspace/overlapping-icons';
import { PublishingSection } from '@/components/workspace/publishing-section';
import { WorkspaceSummary } from '@/components/workspace/workspace-summary';
import { useIsDemo } from '@/contexts/session';
import { usePermission } from '@/contexts/workspace';
import { useMembersQuery } from '@/hooks/query/team';
import type { TabProps } from '@/navigation/param-lists';

export function WorkspaceScreen({ navigation }: TabProps<'Workspace'>) {
  const { t } = useLingui();
  const queryClient = useQueryClient();
  const isDemo = useIsDemo();
  const canEdit = usePermission('edit');
  const canManage = usePermission('manage');
  const { data: members = [] } = useMembersQuery();

  return (
    <Screen>
      <Header
        title={t`Workspace`}
        start={
          !isDemo && (
            <IconButton
              icon="swap-horizontal-outline"
              accessibilityLabel={t`Switch workspace`}
              onPress={() => navigation.navigate('WorkspacePicker')}
            />
          )
        }
        end={<ActivityBell />}
      />
      <ScrollArea onRefresh={() => queryClient.invalidateQueries()}>
        <WorkspaceSummary />
        <ContentSection />
        <PublishingSection />
        <Section title={t`People and preferences`}>
          <Row
            title={t`Team`}
            icon="people-outline"
            trailing={
              <OverlappingIcons>
                {members.map(({ userId, displayName }) => (
                  <Avatar key={userId} id={userId} name={displayName} size={28} />
                ))}
              </OverlappingIcons>
            }
            hasChevron
            onPress={() => navigation.navigate('Team')}
          />
          <Row
            title={t`Settings`}
            icon="settings-outline"
            value={t`Language, theme, account`}
            onPress={() => navigation.navigate('Settings')}
          />
          {canManage && (
            <Row
              title={t`Workspace settings`}
              icon="briefcase-outline"
              onPress={() => navigation.navigate('WorkspaceSettings')}
            />
          )}
        </Section>
        <Section title={t`Import and export`}>
          {canEdit && (
            <Row
              title={t`Import posts`}
              icon="download-outline"
              onPress={() => navigation.navigate('CsvImport')}
            />
          )}
          <Row
            title={t`Export posts`}
            icon="share-outline"
            onPress={() => navigation.navigate('CsvExport')}
          />
          {!isDemo && (
            <Row
              title={t`Calendar feed`}
              icon="calendar-outline"
              onPress={() => navigation.navigate('CalendarFeed')}
            />
          )}
        </Section>
      </ScrollArea>
    </Screen>
  );
}
