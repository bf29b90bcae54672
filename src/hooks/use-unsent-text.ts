import { useState } from 'react';

import { createId } from '@/lib/create-id';

import { useUnsavedChangesGuard } from './use-unsaved-changes-guard';
import { useUnsavedInput } from './use-unsaved-input';

interface TextState {
  /** Changes with the text: sending the same text again is a replay, and other text is not. */
  id: string;
  text: string;
}

interface UnsentText extends TextState {
  setText: (text: string) => void;
  /** Clears the text, unless the user has changed it since this render. */
  markSent: () => void;
}

const EMPTY_STATE: TextState = { id: '', text: '' };

/**
 * The state of a text field that is stored until it is sent or discarded. Closing the screen asks
 * first, but keeps restored text without asking if its field has never been visible.
 */
export function useUnsentText(name: string, isVisible: boolean): UnsentText {
  const input = useUnsavedInput<TextState>(name);
  const [{ id, text }, setState] = useState(input.get() ?? EMPTY_STATE);
  const [hasBeenVisible, setHasBeenVisible] = useState(isVisible);
  if (isVisible && !hasBeenVisible) setHasBeenVisible(true);
  useUnsavedChangesGuard(hasBeenVisible && text.trim() !== '', input.delete);

  function setText(nextText: string): void {
    const state = { id: createId(), text: nextText };
    setState(state);
    if (nextText.trim() === '') input.delete();
    else input.set(state);
  }

  function markSent(): void {
    if (input.get()?.id === id) input.delete();
    setState((state) => (state.id === id ? EMPTY_STATE : state));
  }

  return { id, text, setText, markSent };
}
