import { useLingui } from '@lingui/react/macro';
import { createContext, type PropsWithChildren, use, useCallback, useState } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

import { useTheme } from '@/theme/theme';

import { Button } from './button';
import { mergeClasses } from './merge-classes';
import { Text } from './text';

export interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type Confirm = (options: ConfirmOptions) => Promise<boolean>;

interface ConfirmRequest extends ConfirmOptions {
  resolve: (isConfirmed: boolean) => void;
}

const ConfirmContext = createContext<Confirm | null>(null);

/** Returns a function that asks the user and resolves to whether they confirmed. */
export function useConfirm(): Confirm {
  const confirm = use(ConfirmContext);
  if (!confirm) throw new Error('useConfirm must be called inside ThemeRoot');
  return confirm;
}

function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  resolve,
}: ConfirmRequest) {
  const { t } = useLingui();
  const { isManga } = useTheme();
  return (
    <Portal>
      <Modal
        visible
        onDismiss={() => resolve(false)}
        overlayAccessibilityLabel={t`Close`}
        contentContainerStyle={{ margin: 24, maxHeight: '85%', shadowOpacity: 0 }}
      >
        <View
          role="alertdialog"
          accessibilityLabel={title}
          className={mergeClasses(
            'shrink gap-5 rounded-2xl bg-background p-5',
            isManga ? 'border-[3px] border-text' : 'border border-border',
          )}
        >
          <ScrollView contentContainerClassName="gap-2">
            <Text role="heading" variant="title">
              {title}
            </Text>
            {message ? <Text color="textSecondary">{message}</Text> : null}
          </ScrollView>
          <View className="gap-2">
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              onPress={() => resolve(true)}
            />
            <Button
              label={cancelLabel ?? t`Cancel`}
              variant="secondary"
              onPress={() => resolve(false)}
            />
          </View>
        </View>
      </Modal>
    </Portal>
  );
}

/** Its dialog renders in the nearest portal host above it. */
export function ConfirmProvider({ children }: PropsWithChildren) {
  const [request, setRequest] = useState<ConfirmRequest | null>(null);
  const confirm = useCallback<Confirm>(
    (options) =>
      new Promise<boolean>((resolve) => {
        Keyboard.dismiss();
        setRequest((replacedRequest) => {
          replacedRequest?.resolve(false);
          return { ...options, resolve };
        });
      }),
    [],
  );
  const settle = (isConfirmed: boolean) => {
    request?.resolve(isConfirmed);
    setRequest(null);
  };
  return (
    <ConfirmContext value={confirm}>
      <View collapsable={false} aria-hidden={request !== null} className="flex-1">
        {children}
      </View>
      {request && <ConfirmDialog {...request} resolve={settle} />}
    </ConfirmContext>
  );
}
