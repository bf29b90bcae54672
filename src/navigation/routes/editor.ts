import type { EditorTab } from '@/components/editor/editor-session';
import { VersionEditorScreen } from '@/screens/editor/version-editor-screen';
import { VersionHistoryScreen } from '@/screens/editor/version-history-screen';

import type { RouteTable } from '../route-table';

export type EditorParamList = {
  VersionEditor: { versionId: string; tab?: EditorTab };
  VersionHistory: { versionId: string };
};

export const editorRoutes: RouteTable<EditorParamList> = {
  VersionEditor: { component: VersionEditorScreen },
  VersionHistory: { component: VersionHistoryScreen },
};
