import { useLingui } from '@lingui/react/macro';
import { roleSchema } from '@yonkoma/domain/common/permissions';
import { View } from 'react-native';

import { useRoleOptions } from '@/components/team/role-options';
import { Button, OptionSheet, Section, Text, useSheet } from '@/components/ui';
import { useSession } from '@/contexts/session';
import { useWorkspace } from '@/contexts/workspace';
import { ROLE_LABELS } from '@/i18n/labels';

import { WorkspaceTile } from './workspace-tile';

function DemoRoleButton() {
  const { t } = useLingui();
  const { role } = useWorkspace();
  const setDemoRole = useSession((state) => state.setDemoRole);
  const roleOptions = useRoleOptions(roleSchema.options);
  const sheet = useSheet();
  return (
    <>
      <Button
        label={t`Try another role`}
        variant="secondary"
        icon="people-outline"
        onPress={sheet.open}
      />
      <OptionSheet
        title={t`Try another role`}
        options={roleOptions}
        value={role}
        onChange={(nextRole) => void setDemoRole(nextRole)}
        {...sheet.sheetProps}
      />
    </>
  );
}

export function WorkspaceSummary() {
  const { t } = useLingui();
  const workspace = useWorkspace();
  const name = useSession((state) => state.user?.displayName);
  const role = t(ROLE_LABELS[workspace.role]);
  return (
    <Section isPadded>
      <View className="flex-row items-center gap-4 py-2">
        <WorkspaceTile name={workspace.name} size={56} />
        <View className="flex-1">
          <Text role="heading" variant="title" numberOfLines={2}>
            {workspace.name}
          </Text>
          <Text variant="meta" color="textTertiary">
            {name === undefined
              ? t`On this phone only · ${role}`
              : t`Signed in as ${name} · ${role}`}
          </Text>
        </View>
      </View>
      {name === undefined && <DemoRoleButton />}
    </Section>
  );
}
