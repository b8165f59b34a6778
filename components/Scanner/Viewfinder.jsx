import { View } from 'react-native';

/** The aiming square. It takes the free space, and shrinks on a short display. */
export default function Viewfinder({ accent }) {
  return (
    <View className="flex-1 items-center justify-center p-4">
      <View
        className={`aspect-square max-h-64 flex-1 rounded-sheet border-4 ${accent ? 'border-accent' : 'border-surface'}`}
      />
    </View>
  );
}
