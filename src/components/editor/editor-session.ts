import type { Campaign } from '@yonkoma/domain/campaigns/schemas';
import type { Connection } from '@yonkoma/domain/connections/schemas';
import type { VersionActions } from '@yonkoma/domain/versions/actions';
import type { Version } from '@yonkoma/domain/versions/schemas';

import type { Draft } from '@/lib/editor/draft-store';

import type { Validator } from './use-validator';

export type EditorTab = 'write' | 'preview' | 'comments';

/**
 * What the parts of the editor share. It holds no typed text: a part that shows the content
 * subscribes to `draft.store`, so that a keystroke re-renders only those parts.
 */
export interface EditorSession {
  version: Version;
  connection: Connection;
  /** Undefined while it loads, and offline when it was never opened. */
  campaign: Campaign | undefined;
  actions: VersionActions;
  draft: Draft;
  validator: Validator;
}
