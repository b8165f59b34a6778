import { View } from 'react-native';
import { Skeleton } from '../common';

export default function ExhibitorSkeleton() {
  return (
    <>
      <View className="gap-2.5 px-4 pb-10">
        <View className="h-touchTarget rounded-input bg-surface" />
        <View className="flex-row gap-2">
          <View className="h-9 w-1/4 rounded-full bg-surface" />
          <View className="h-9 w-1/3 rounded-full bg-surface" />
          <View className="h-9 w-1/4 rounded-full bg-surface" />
        </View>
      </View>
      <Skeleton />
    </>
  );
}
