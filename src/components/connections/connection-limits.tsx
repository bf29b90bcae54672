import { useLingui } from '@lingui/react/macro';
import type { Connection } from '@yonkoma/domain/connections/schemas';
import { getDestinationRules } from '@yonkoma/domain/validation/destination-rules';

import { Row, Section } from '@/components/ui';
import { useNumberFormat } from '@/i18n/use-number-format';

export function ConnectionLimits({ connection }: { connection: Connection }) {
  const { t } = useLingui();
  const { formatNumber, formatBytes } = useNumberFormat();
  const { charLimit, media } = getDestinationRules(connection);
  const isReadFromServer = Object.keys(connection.serverLimits).length > 0;
  return (
    <Section title={t`Limits`} detail={isReadFromServer ? t`Set by the server` : undefined}>
      <Row title={t`Character limit`} value={formatNumber(charLimit)} />
      <Row title={t`Media per post`} value={formatNumber(media.maxAssetCount)} />
      {media.maxVideoBytes !== undefined && (
        <Row
          title={t({ message: 'Largest video', comment: 'Label of the maximum file size.' })}
          value={formatBytes(media.maxVideoBytes)}
        />
      )}
    </Section>
  );
}
