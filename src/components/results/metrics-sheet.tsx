import { zodResolver } from '@hookform/resolvers/zod';
import { useLingui } from '@lingui/react/macro';
import { metricsFormSchema } from '@yonkoma/domain/results/typed-metrics';
import type { Version } from '@yonkoma/domain/versions/schemas';
import { useForm } from 'react-hook-form';

import { Button, Footer, FormTextField, Sheet, type SheetProps } from '@/components/ui';
import { useSetMetricsMutation } from '@/hooks/mutation/results';
import { useOfflineReason } from '@/hooks/use-offline-reason';

import { METRIC_LABELS, METRIC_NAMES } from './metric-labels';

/** The form outlives the sheet, so numbers that were typed are still there when it reopens. */
export function MetricsSheet({
  version,
  ...sheetProps
}: Pick<SheetProps, 'isOpen' | 'onClose'> & { version: Version }) {
  const { t } = useLingui();
  const offlineReason = useOfflineReason();
  const mutation = useSetMetricsMutation(version.id);
  const { reach, reactions, clicks } = version.metrics ?? {};
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(metricsFormSchema),
    values: {
      reach: String(reach ?? ''),
      reactions: String(reactions ?? ''),
      clicks: String(clicks ?? ''),
    },
  });
  const save = handleSubmit((metrics) =>
    mutation.mutate(metrics, { onSuccess: sheetProps.onClose }),
  );

  const footer = (
    <Footer note={offlineReason ?? t`Leave a field empty if the network doesn’t show it.`}>
      <Button
        label={t`Save`}
        isDisabled={offlineReason !== undefined}
        isLoading={mutation.isPending}
        onPress={() => void save()}
      />
    </Footer>
  );
  return (
    <Sheet title={t`Results`} isPadded footer={footer} {...sheetProps}>
      {METRIC_NAMES.map((metric) => (
        <FormTextField
          key={metric}
          control={control}
          name={metric}
          label={t(METRIC_LABELS[metric])}
          inputMode="numeric"
          invalidMessage={t`Enter a whole number.`}
        />
      ))}
    </Sheet>
  );
}
