import { useLingui } from '@lingui/react/macro';
import { type PropsWithChildren, useCallback, useEffect, useRef, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { Button, EmptyState, Footer, Panel, Screen, ScrollArea, Text } from '@/components/ui';
import { useDeviceServices } from '@/contexts/device-services';
import { RecoverableTextContext, type TextSource } from '@/contexts/recoverable-text';
import { useCopyText } from '@/hooks/use-copy-text';

interface CrashScreenProps {
  typedText: string;
  onRetry: () => void;
  onBack?: () => void;
}

function CrashScreen({ typedText, onRetry, onBack }: CrashScreenProps) {
  const { t } = useLingui();
  const services = useDeviceServices();
  const copyText = useCopyText();
  useEffect(() => services.hideSplashScreen(), [services]);
  return (
    <Screen>
      <ScrollArea isPadded>
        <EmptyState
          icon="construct-outline"
          tone="danger"
          title={t`Something went wrong`}
          message={typedText ? t`Here is what you were writing.` : t`Your saved work is safe.`}
        >
          {typedText !== '' && (
            <Panel className="gap-3 self-stretch">
              <Text selectable>{typedText}</Text>
              <Button
                label={t`Copy text`}
                icon="copy-outline"
                variant="outline"
                onPress={() => copyText(typedText)}
              />
            </Panel>
          )}
        </EmptyState>
      </ScrollArea>
      <Footer>
        {onBack && <Button label={t`Go back`} variant="secondary" onPress={onBack} />}
        <Button label={t`Try again`} onPress={onRetry} />
      </Footer>
    </Screen>
  );
}

/** Replaces children that threw with a way to recover, and with the text that they had registered. */
export function CrashBoundary({ onBack, children }: PropsWithChildren<{ onBack?: () => void }>) {
  const textSource = useRef<TextSource | null>(null);
  const [typedText, setTypedText] = useState('');
  const registerTextSource = useCallback((source: TextSource) => {
    textSource.current = source;
  }, []);
  return (
    <ErrorBoundary
      // A second crash can come before anything is typed, and must not replace the first text.
      onError={() => setTypedText((earlierText) => textSource.current?.() || earlierText)}
      fallbackRender={({ resetErrorBoundary }) => (
        <CrashScreen typedText={typedText} onRetry={resetErrorBoundary} onBack={onBack} />
      )}
    >
      <RecoverableTextContext value={registerTextSource}>{children}</RecoverableTextContext>
    </ErrorBoundary>
  );
}
