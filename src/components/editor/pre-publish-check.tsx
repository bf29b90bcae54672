import { useLingui } from '@lingui/react/macro';
import type { Finding } from '@yonkoma/domain/validation/findings';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';

import { Button, COMPACT_FONT_SCALE, Icon, IconLabel, mergeClasses, Text } from '@/components/ui';
import { usePermission } from '@/contexts/workspace';
import { findingMessages } from '@/i18n/errors/findings';
import { useTheme } from '@/theme/theme';

import type { EditorSession } from './editor-session';
import { type Fix, FIX_BY_FINDING, FIX_LABELS } from './finding-fixes';
import { useIsCompact } from './use-is-compact';

export type FixHandlers = Record<Fix, (finding: Finding) => void>;

function FindingRow({ finding, fixHandlers }: { finding: Finding; fixHandlers?: FixHandlers }) {
  const { t } = useLingui();
  const canManage = usePermission('manage');
  const fix = FIX_BY_FINDING[finding.code];
  const isError = finding.severity === 'error';
  const color = isError ? 'danger' : 'warning';
  const message = t(findingMessages[finding.code](finding.limit ?? 0));
  const fixLabel = t(FIX_LABELS[fix]);
  return (
    <View className="min-h-11 flex-row items-center gap-2">
      <Icon name={isError ? 'alert-circle-outline' : 'warning-outline'} size={18} color={color} />
      <Text variant="label" weight="medium" color={color} className="flex-1">
        {message}
      </Text>
      {fixHandlers && (fix !== 'reconnect' || canManage) && (
        <Button
          label={fixLabel}
          accessibilityLabel={`${fixLabel}: ${message}`}
          variant="link"
          size="small"
          className="max-w-[40%]"
          onPress={() => fixHandlers[fix](finding)}
        />
      )}
    </View>
  );
}

const TEXT_FIXES: Fix[] = ['editText', 'editTitle', 'replaceBrackets'];

function CheckSummary({ findings }: { findings: Finding[] }) {
  const { t } = useLingui();
  const hasTextFinding = findings.some(({ code }) => TEXT_FIXES.includes(FIX_BY_FINDING[code]));
  const hasMediaFinding = findings.some(
    ({ code, assetIds }) => assetIds.length > 0 || code === 'media_required',
  );
  return (
    <View
      className={mergeClasses(
        'flex-row flex-wrap items-center gap-x-3 pt-2.5',
        findings.length === 0 && 'pb-2.5',
      )}
    >
      <Text
        role="heading"
        variant="section"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        className="shrink grow"
      >{t`Pre-publish check`}</Text>
      {!hasTextFinding && (
        <IconLabel
          icon="checkmark"
          color="success"
          label={t`Text`}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        />
      )}
      {!hasMediaFinding && (
        <IconLabel
          icon="checkmark"
          color="success"
          label={t`Media`}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        />
      )}
    </View>
  );
}

interface PrePublishCheckProps {
  session: EditorSession;
  /** Absent while the content is read-only; the check then shows only if it found something. */
  fixHandlers?: FixHandlers;
}

export function PrePublishCheck({
  session: { draft, validator },
  fixHandlers,
}: PrePublishCheckProps) {
  const { isManga } = useTheme();
  const isCompact = useIsCompact();
  const findings = validator.validate(useStore(draft.store, (state) => state.content));
  if (findings.length === 0 && (isCompact || !fixHandlers)) return null;

  return (
    <View
      testID="pre-publish-check"
      className={
        isManga ? 'mx-3 mb-2 border-[3px] border-text px-3' : 'border-t border-border px-4'
      }
    >
      {!isCompact && <CheckSummary findings={findings} />}
      <ScrollView
        className={isCompact ? 'max-h-12 grow-0' : 'max-h-28 grow-0'}
        keyboardShouldPersistTaps="handled"
        aria-live="polite"
      >
        {findings.map((finding) => (
          <FindingRow key={finding.code} finding={finding} fixHandlers={fixHandlers} />
        ))}
      </ScrollView>
    </View>
  );
}
