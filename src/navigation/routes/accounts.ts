import type { LinkPurpose } from '@/hooks/mutation/accounts';
import { ChangePasswordScreen } from '@/screens/accounts/change-password-screen';
import { CreateAccountScreen } from '@/screens/accounts/create-account-screen';
import { DeleteAccountScreen } from '@/screens/accounts/delete-account-screen';
import { InviteScreen } from '@/screens/accounts/invite-screen';
import { MagicLinkScreen } from '@/screens/accounts/magic-link-screen';
import { ProfileScreen } from '@/screens/accounts/profile-screen';
import { RequestLinkScreen } from '@/screens/accounts/request-link-screen';
import { ResetPasswordScreen } from '@/screens/accounts/reset-password-screen';
import { SettingsScreen } from '@/screens/accounts/settings-screen';
import { SignInScreen } from '@/screens/accounts/sign-in-screen';
import { NewWorkspaceScreen } from '@/screens/workspace/new-workspace-screen';
import { TeamScreen } from '@/screens/workspace/team-screen';
import { WorkspacePickerScreen } from '@/screens/workspace/workspace-picker-screen';
import { WorkspaceScreen } from '@/screens/workspace/workspace-screen';
import { WorkspaceSettingsScreen } from '@/screens/workspace/workspace-settings-screen';

import type { RouteDefinition, RouteTable, SessionStage } from '../route-table';

export type AccountParamList = {
  SignIn: { email?: string } | undefined;
  CreateAccount: { email?: string } | undefined;
  RequestLink: { purpose: LinkPurpose; email?: string };
  MagicLink: { token: string };
  ResetPassword: { token: string };
  Invite: { token: string };
  WorkspacePicker: undefined;
  NewWorkspace: undefined;
  Settings: undefined;
  Profile: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
  Team: undefined;
  WorkspaceSettings: undefined;
};

/** A mailed link can arrive at any stage, and can lead to signing in as someone else. */
const ALL_STAGES: SessionStage[] = ['signed_out', 'account', 'workspace'];
const SIGNED_IN_STAGES: SessionStage[] = ['account', 'workspace'];

export const accountRoutes: RouteTable<AccountParamList> = {
  SignIn: { component: SignInScreen, stages: ALL_STAGES },
  CreateAccount: { component: CreateAccountScreen, stages: ALL_STAGES },
  RequestLink: { component: RequestLinkScreen, stages: ALL_STAGES },
  MagicLink: { component: MagicLinkScreen, stages: ALL_STAGES },
  ResetPassword: { component: ResetPasswordScreen, stages: ALL_STAGES },
  Invite: { component: InviteScreen, stages: ALL_STAGES },
  WorkspacePicker: { component: WorkspacePickerScreen, stages: SIGNED_IN_STAGES },
  NewWorkspace: { component: NewWorkspaceScreen, stages: SIGNED_IN_STAGES },
  Settings: { component: SettingsScreen, stages: SIGNED_IN_STAGES },
  Profile: { component: ProfileScreen, stages: SIGNED_IN_STAGES },
  ChangePassword: { component: ChangePasswordScreen, stages: SIGNED_IN_STAGES },
  DeleteAccount: { component: DeleteAccountScreen, stages: SIGNED_IN_STAGES },
  Team: { component: TeamScreen },
  WorkspaceSettings: { component: WorkspaceSettingsScreen },
};

export const workspaceTab: RouteDefinition = { component: WorkspaceScreen };
