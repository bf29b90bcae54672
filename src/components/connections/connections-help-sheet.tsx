import { useLingui } from '@lingui/react/macro';

import { Row, Sheet, type SheetProps } from '@/components/ui';

export function ConnectionsHelpSheet(sheetProps: Pick<SheetProps, 'isOpen' | 'onClose'>) {
  const { t } = useLingui();
  return (
    <Sheet {...sheetProps} title={t`About connections`}>
      <Row
        icon="paper-plane-outline"
        title={t`Posts automatically`}
        subtitle={t`Scheduled posts go out on time, even when every phone is off.`}
      />
      <Row
        icon="hand-left-outline"
        title={t`By hand`}
        subtitle={t`At the scheduled time, the author gets the text and media to post by hand.`}
      />
      <Row
        icon="alert-circle-outline"
        title={t({ message: 'Expired', context: 'connection' })}
        subtitle={t`Posts fail until the owner reconnects.`}
      />
    </Sheet>
  );
}
