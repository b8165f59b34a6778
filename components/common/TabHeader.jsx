import { View } from 'react-native';
import AppText from './AppText';

/** The large title of a tab's screen. `action` is an IconButton. */
export default function TabHeader({ title, action }) {
  return (
    <View className="min-h-button flex-row items-center pl-4 pr-1">
      <AppText
        role="heading"
        variant="tabTitle"
        maxFontSizeMultiplier={1.3}
        className="flex-1"
      >
        {title}
      </AppText>
      {action}
    </View>
  );
}
