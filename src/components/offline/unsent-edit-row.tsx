import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { DomainError } from '@yonkoma/domain/common/errors';
import { View } from 'react-native';

import { Badge, Button, Panel, Section, showToast, Text, useConfirm } from '@/components/ui';
import { useClients } from '@/contexts/clients';
import { useCopyText } from '@/hooks/use-copy-text';
import { useIsOnline } from '@/hooks/use-is-online';
import { getErrorMessage } from '@/i18n/errors';
import { getChangeText, type OutboxEntry } from '@/lib/offline/outbox-entry';

const KIND_LABELS = {
  create_campaign: msg`New idea`,
  create_version: msg`New version`,
  update_version: msg`Edited version`,
};

const MAX_TEXT_LINE_COUNT = 6;

function showError(error: unknown): void {
  showToast(getErrorMessage(error), { tone: 'danger' });
}

export function UnsentEditRow({ entry }: { entry: OutboxEntry }) {
  const { t } = useLingui();
  const { offline } = useClients();
  const confirm = useConfirm();
  const copyText = useCopyText();
  const isOnline = useIsOnline();
  const { sequence, rejectionCode } = entry;
  const kindLabel = t(KIND_LABELS[entry.kind]);
  const name = entry.kind === 'create_campaign' ? entry.campaign.name : entry.campaignName;
  const text = getChangeText(entry);

  async function discard() {
    const isConfirmed = await confirm({
      title: t`Discard your changes?`,
      message: t`They exist only on this phone.`,
      confirmLabel: t`Discard`,
      isDestructive: true,
    });
    if (isConfirmed) await offline.discardEntry(sequence);
  }

  return (
    <Section isPadded>
      <View className="flex-row items-start justify-between gap-3">
        <Text variant="rowTitle" numberOfLines={2} className="flex-1">
          {name ?? kindLabel}
        </Text>
        <Badge label={kindLabel} />
      </View>
      {rejectionCode && (
        <Text variant="meta" color="danger">
          {getErrorMessage(new DomainError(rejectionCode, 'the server refused the change'))}
        </Text>
      )}
      {text !== '' && (
        <Panel>
          <Text selectable numberOfLines={MAX_TEXT_LINE_COUNT}>
            {text}
          </Text>
        </Panel>
      )}
      <View className="flex-row flex-wrap items-center gap-2">
        {text !== '' && (
          <Button
            label={t`Copy text`}
            icon="copy-outline"
            variant="outline"
            size="small"
            onPress={() => copyText(text)}
          />
        )}
        {rejectionCode && (
          <Button
            label={t`Retry`}
            icon="refresh"
            variant="outline"
            size="small"
            isDisabled={!isOnline}
            onPress={() => void offline.retryEntry(sequence).catch(showError)}
          />
        )}
        <Button
          label={t`Discard`}
          variant="dangerLink"
          size="small"
          className="ms-auto"
          onPress={() => void discard().catch(showError)}
        />
      </View>
    </Section>
  );
}
