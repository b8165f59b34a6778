import { View } from 'react-native';
import { AppText, Icon, Touchable, UnreadBadge } from '../components/common';

/** Reads the screen options `title`, `iconName` and `unreadCount`. */
export default function TabBar({ state, descriptors, navigation, insets }) {
  return (
    <View
      role="tablist"
      className="flex-row border-t border-divider bg-surface"
      style={{ paddingBottom: insets.bottom }}
    >
      {state.routes.map((route, index) => {
        const { title, iconName, unreadCount } = descriptors[route.key].options;
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'textMuted';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            className="min-h-button flex-1 items-center justify-center gap-0.5 pb-1 pt-2"
            onPress={() => navigation.navigate(route.name, route.params)}
          >
            <Icon
              name={isSelected ? iconName : `${iconName}-outline`}
              size={24}
              color={color}
            />
            <AppText
              variant="tabLabel"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
            >
              {title}
            </AppText>
            <View className="absolute left-1/2 top-1 pl-1">
              <UnreadBadge count={unreadCount} />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
