import { useState } from 'react';

import { useSession } from '@/contexts/session';
import { useActor } from '@/contexts/workspace';
import type { UnsavedInput } from '@/lib/storage/unsaved-input-store';

/**
 * The current member's input `name` in the current workspace, fixed at mount. It survives a restart
 * and an expired session. Never store a password or a token in it.
 */
export function useUnsavedInput<Value>(name: string): UnsavedInput<Value> {
  const store = useSession((session) => session.unsavedInputs);
  const actor = useActor();
  const [input] = useState(() => store.getInput<Value>(actor, name));
  return input;
}
