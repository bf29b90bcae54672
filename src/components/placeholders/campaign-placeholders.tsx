import { View } from 'react-native';

import { ListItem, Section, Skeleton, SkeletonGroup, SkeletonRows } from '@/components/ui';

const ROW_COUNT = 6;

export function CampaignListPlaceholder() {
  return (
    <SkeletonGroup>
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <ListItem key={index} className="flex-row gap-3 py-3.5">
          <Skeleton className="size-12 rounded-lg" />
          <View className="flex-1 gap-2.5">
            <Skeleton className={index % 2 === 0 ? 'h-4 w-3/5' : 'h-4 w-2/5'} />
            <Skeleton className="h-3 w-1/2" />
            <Skeleton className="mt-1 h-5 w-full" />
          </View>
        </ListItem>
      ))}
    </SkeletonGroup>
  );
}

export function CampaignDetailPlaceholder() {
  return (
    <View className="flex-1">
      <SkeletonGroup>
        <Section isPadded>
          <Skeleton className="h-40 rounded-xl" />
          <Skeleton className="h-5 w-3/5" />
          <Skeleton className="h-3.5 w-full" />
          <Skeleton className="h-3.5 w-4/5" />
        </Section>
      </SkeletonGroup>
      <SkeletonRows rowCount={4} />
    </View>
  );
}
