import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';

import { EmptyState, Icon } from '@/components/ui';
import { LOGO_PANELS } from '@/components/ui/logo';
import { usePermission } from '@/contexts/workspace';
import { useTheme } from '@/theme/theme';
import { ThemeScope } from '@/theme/theme-scope';

const SIZE = 144;
const STAGE_ICONS = [
  'bulb-outline',
  'chatbubble-ellipses-outline',
  'time-outline',
  'stats-chart-outline',
] as const;

function StagesIllustration() {
  const { colors, name } = useTheme();
  return (
    <ThemeScope aria-hidden themeName={name} direction="ltr">
      <Svg width={SIZE} height={SIZE * 1.12} viewBox="0 0 100 112">
        {LOGO_PANELS.map((points, index) => {
          const color = index === 0 ? colors.accentFill : colors.surface;
          return (
            <Polygon
              key={points}
              points={points}
              fill={color}
              stroke={color}
              strokeWidth={6}
              strokeLinejoin="round"
            />
          );
        })}
      </Svg>
      <View className="absolute flex-row flex-wrap" style={{ width: SIZE, height: SIZE }}>
        {STAGE_ICONS.map((icon, index) => (
          <View
            key={icon}
            className="h-1/2 items-center justify-center"
            style={{
              width: ['42%', '58%', '54%', '46%'][index] as `${number}%`,
              paddingStart: index % 2 === 0 ? 0 : 6,
            }}
          >
            <Icon name={icon} size={28} color={index === 0 ? 'onFill' : 'borderStrong'} />
          </View>
        ))}
      </View>
    </ThemeScope>
  );
}

export function FirstIdeaState() {
  const { t } = useLingui();
  const navigation = useNavigation();
  const canEdit = usePermission('edit');
  return (
    <EmptyState
      illustration={<StagesIllustration />}
      title={canEdit ? t`Create your first idea` : t`No campaigns yet`}
      message={
        canEdit
          ? t`Write it once. Then adapt it into a version for each network.`
          : t`They appear here when an editor writes an idea.`
      }
      action={
        canEdit && {
          label: t`New idea`,
          icon: 'add',
          onPress: () => navigation.navigate('IdeaEditor'),
        }
      }
    />
  );
}
