import { useLingui } from '@lingui/react/macro';
import { ActivityIndicator } from 'react-native';

import { useTheme } from '@/theme/theme';
import type { ColorName } from '@/theme/tokens';

export function Spinner({ color = 'textSecondary' }: { color?: ColorName }) {
  const { t } = useLingui();
  const { colors } = useTheme();
  return <ActivityIndicator accessibilityLabel={t`Loading`} color={colors[color]} />;
}
