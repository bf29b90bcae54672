import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Button, type ButtonProps, COMPACT_FONT_SCALE, mergeClasses, Text } from '@/components/ui';
import { useNumberFormat } from '@/i18n/use-number-format';
import { useTheme } from '@/theme/theme';

interface ManualStepProps {
  stepNumber: number;
  title: string;
  note?: string;
  action?: ButtonProps;
}

export function ManualStep({
  stepNumber,
  title,
  note,
  action,
  children,
}: PropsWithChildren<ManualStepProps>) {
  const { isManga } = useTheme();
  const { formatNumber } = useNumberFormat();
  return (
    <View className="gap-2">
      <View className="min-h-9 flex-row items-center gap-2">
        <View
          className={mergeClasses(
            'size-6 items-center justify-center rounded-full',
            isManga ? 'bg-text' : 'bg-surface',
          )}
        >
          <Text
            variant="caption"
            weight="bold"
            color={isManga ? 'background' : 'textSecondary'}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {formatNumber(stepNumber)}
          </Text>
        </View>
        <Text role="heading" variant="rowTitle" className="flex-1">
          {title}
          {note !== undefined && <Text variant="meta" color="textTertiary">{`  ${note}`}</Text>}
        </Text>
        {action && <Button size="small" variant="outline" className="max-w-[50%]" {...action} />}
      </View>
      <View className="gap-2 ps-8">{children}</View>
    </View>
  );
}
