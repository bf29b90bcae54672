import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { EmptyState, Icon, Logo } from '@/components/ui';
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
  const { name } = useTheme();
  return (
    <ThemeScope aria-hidden themeName={name} direction="ltr">
      <Logo size={SIZE} panelColors={['accentFill', 'surface', 'surface', 'surface']} />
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
