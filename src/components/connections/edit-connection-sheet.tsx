import { useLingui } from '@lingui/react/macro';
import type { Connection } from '@yonkoma/domain/connections/schemas';

import { Button, Footer, Sheet, type SheetProps } from '@/components/ui';
import { useUpdateConnectionMutation } from '@/hooks/mutation/connections';
import { useOfflineReason } from '@/hooks/use-offline-reason';

import { NameFields, useNameForm } from './name-fields';

export function EditConnectionSheet({
  connection,
  ...sheetProps
}: { connection: Connection } & Pick<SheetProps, 'isOpen' | 'onClose'>) {
  const { t } = useLingui();
  const offlineReason = useOfflineReason();
  const update = useUpdateConnectionMutation(connection.id);
  const form = useNameForm(connection);
  const isCustom = connection.preset === 'custom';
  const save = form.handleSubmit(({ displayName, charLimit }) =>
    update.mutate(
      { displayName, charLimit: isCustom ? charLimit : undefined },
      { onSuccess: sheetProps.onClose },
    ),
  );
  return (
    <Sheet
      {...sheetProps}
      title={t`Edit connection`}
      isPadded
      footer={
        <Footer note={offlineReason}>
          <Button
            label={t`Save`}
            isLoading={update.isPending}
            isDisabled={offlineReason !== undefined}
            onPress={() => void save()}
          />
        </Footer>
      }
    >
      <NameFields form={form} isCustom={isCustom} />
    </Sheet>
  );
}
