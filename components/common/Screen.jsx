import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useContext } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import OfflineBanner from './OfflineBanner';

/**
 * Every screen's frame: safe areas, status bar, `header` and the offline banner.
 * `backdrop`, such as a camera, fills the display behind them.
 */
export default function Screen({
  header,
  backdrop,
  dark,
  offlineText,
  children,
}) {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;

  return (
    <View
      className={`flex-1 ${dark ? 'bg-primary' : 'bg-background'}`}
      style={{
        paddingTop: insets.top,
        paddingBottom: hasTabBar ? 0 : insets.bottom,
      }}
    >
      {isFocused && <StatusBar style={dark ? 'light' : 'dark'} />}
      {backdrop}
      {header}
      <OfflineBanner text={offlineText} />
      {children}
    </View>
  );
}
