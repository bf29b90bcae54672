import { createContext, use, useEffect } from 'react';

export type TextSource = () => string;

/** Provided by each screen's error boundary. */
export const RecoverableTextContext = createContext<((source: TextSource) => void) | null>(null);

/** If the screen crashes, its error boundary shows the text from `getText` for the user to copy. */
export function useRecoverableText(getText: TextSource): void {
  const registerSource = use(RecoverableTextContext);
  useEffect(() => registerSource?.(getText), [registerSource, getText]);
}
