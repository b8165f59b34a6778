import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { palette } from '../../constants/theme';

/** Drawn in SVG, because iOS cannot dash one side of a border. */
export default function Perforation() {
  return (
    <View aria-hidden className="-mx-3 flex-row items-center gap-1">
      <View className="h-6 w-6 rounded-full bg-primary" />
      <View className="flex-1">
        <Svg width="100%" height={2}>
          <Line
            x1={0}
            y1={1}
            x2="100%"
            y2={1}
            stroke={palette.divider}
            strokeWidth={2}
            strokeDasharray="6 5"
          />
        </Svg>
      </View>
      <View className="h-6 w-6 rounded-full bg-primary" />
    </View>
  );
}
