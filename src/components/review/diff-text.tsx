import { useLingui } from '@lingui/react/macro';
import type { DiffSegment } from '@yonkoma/domain/review/diff-words';

import { Text, type TextProps } from '@/components/ui';

/** Deletions are struck through and insertions underlined, so that color is not the only sign. */
export function DiffText({ segments, ...textProps }: { segments: DiffSegment[] } & TextProps) {
  const { t } = useLingui();
  const describe = ({ type, text }: DiffSegment) =>
    type === 'unchanged' ? text : type === 'added' ? t`Added: ${text}.` : t`Removed: ${text}.`;
  return (
    <Text variant="input" accessibilityLabel={segments.map(describe).join(' ')} {...textProps}>
      {segments.map(({ type, text }, index) => {
        if (type === 'unchanged') return text;
        return type === 'added' ? (
          <Text key={index}>
            {segments[index - 1]?.type === 'removed' && ' '}
            <Text color="success" weight="semibold" className="bg-success-surface underline">
              {text}
            </Text>
          </Text>
        ) : (
          <Text key={index} color="danger" className="bg-danger-surface line-through">
            {text}
          </Text>
        );
      })}
    </Text>
  );
}
