import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

/** Runs `load` once per mount. Null until it resolves; a rejection goes to the error boundary. */
export function useAsyncValue<Value>(load: () => Promise<Value>): Value | null {
  const { showBoundary } = useErrorBoundary();
  const [promise] = useState(load);
  const [result, setResult] = useState<{ value: Value } | null>(null);
  useEffect(() => {
    promise.then((value) => setResult({ value }), showBoundary);
  }, [promise, showBoundary]);
  return result?.value ?? null;
}
