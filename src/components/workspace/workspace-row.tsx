import { useLingui } from '@lingui/react/macro';
import type { Workspace } from '@yonkoma/domain/workspaces/schemas';

import { CheckMark, Row } from '@/components/ui';
import { ROLE_LABELS } from '@/i18n/labels';

import { WorkspaceTile } from './workspace-tile';

interface WorkspaceRowProps {
  workspace: Workspace;
  isCurrent?: boolean;
  onPress: () => void;
}

export function WorkspaceRow({ workspace, isCurrent, onPress }: WorkspaceRowProps) {
  const { t } = useLingui();
  return (
    <Row
      title={workspace.name}
      subtitle={t(ROLE_LABELS[workspace.role])}
      leading={<WorkspaceTile name={workspace.name} size={44} />}
      trailing={isCurrent && <CheckMark isChecked />}
      aria-selected={isCurrent}
      onPress={onPress}
    />
  );
}
