import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { CATEGORY_BY_NETWORK } from '@yonkoma/domain/connections/rules';
import {
  type AutomaticNetwork,
  type Destination,
  presetSchema,
} from '@yonkoma/domain/connections/schemas';
import { View } from 'react-native';

import {
  COMPACT_FONT_SCALE,
  DestinationIcon,
  Row,
  ScrollArea,
  Section,
  Text,
  Touchable,
} from '@/components/ui';
import { useIsDemo } from '@/contexts/session';
import { getDestinationName } from '@/i18n/labels';

import { CATEGORIES } from './categories';

const NETWORKS: { network: AutomaticNetwork; description: MessageDescriptor }[] = [
  { network: 'feed_a', description: msg`Text, images and video` },
  { network: 'feed_b', description: msg`Text, images and video` },
  { network: 'line', description: msg`Messages to friends or a group` },
  {
    network: 'viber',
    description: msg({
      message: 'Posts in a channel',
      comment: 'Noun: what this network publishes.',
    }),
  },
  { network: 'twitch_chat', description: msg`Announcements in chat` },
  { network: 'video', description: msg`Videos on a channel` },
];

interface DestinationPickerProps {
  onSelect: (destination: Destination) => void;
}

function PresetGrid({ onSelect }: DestinationPickerProps) {
  return (
    <View className="flex-row flex-wrap px-2 py-2">
      {presetSchema.options.map((preset) => (
        <Touchable
          key={preset}
          accessibilityLabel={getDestinationName(preset)}
          onPress={() => onSelect(preset)}
          className="w-1/4 items-center gap-1.5 px-1 py-2.5"
        >
          <DestinationIcon destination={preset} size={44} />
          <Text
            variant="caption"
            weight="medium"
            align="center"
            numberOfLines={2}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {getDestinationName(preset)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

export function DestinationPicker({ onSelect }: DestinationPickerProps) {
  const { t } = useLingui();
  const isDemo = useIsDemo();
  return (
    <ScrollArea>
      {CATEGORIES.map(({ category, title, detail }) => (
        <Section
          key={category}
          title={t(title)}
          detail={isDemo && category !== 'manual' ? t`Simulated` : t(detail)}
        >
          {category === 'manual' && <PresetGrid onSelect={onSelect} />}
          {NETWORKS.filter(({ network }) => CATEGORY_BY_NETWORK[network] === category).map(
            ({ network, description }) => (
              <Row
                key={network}
                title={getDestinationName(network)}
                subtitle={t(description)}
                leading={<DestinationIcon destination={network} />}
                onPress={() => onSelect(network)}
              />
            ),
          )}
        </Section>
      ))}
    </ScrollArea>
  );
}
