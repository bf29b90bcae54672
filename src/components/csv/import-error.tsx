import { useLingui } from '@lingui/react/macro';
import { hasErrorCode } from '@yonkoma/domain/common/errors';
import type { DateOrder } from '@yonkoma/domain/csv/schemas';

import { Banner, Button, Sheet, Text } from '@/components/ui';
import { getErrorMessage } from '@/i18n/errors';

interface ImportErrorProps {
  error: Error;
  onDateOrder: (dateOrder: DateOrder) => void;
  onDismiss: () => void;
}

/** Shows why a file was refused or, for ambiguous dates, asks which way to read them. */
export function ImportError({ error, onDateOrder, onDismiss }: ImportErrorProps) {
  const { t } = useLingui();
  const message = getErrorMessage(error);
  if (!hasErrorCode(error, 'csv_date_order_required'))
    return <Banner tone="danger" icon="alert-circle-outline" message={message} />;
  return (
    <Sheet title={t`Date`} isOpen isPadded onClose={onDismiss}>
      <Text>{message}</Text>
      <Button
        label={t`Day first, as in 31/12`}
        variant="secondary"
        onPress={() => onDateOrder('day_first')}
      />
      <Button
        label={t`Month first, as in 12/31`}
        variant="secondary"
        onPress={() => onDateOrder('month_first')}
      />
    </Sheet>
  );
}
