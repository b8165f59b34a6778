import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import TabBar from './TabBar';

const Tabs = createBottomTabNavigator();

const renderTabBar = props => <TabBar {...props} />;

/** `tabs` are `{ name, component, titleKey, iconName, showsUnread? }`. */
export default function RoleTabs({ tabs, unreadCount }) {
  const { t } = useTranslation();
  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenOptions={{ headerShown: false }}
    >
      {tabs.map(({ name, component, titleKey, iconName, showsUnread }) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title: t(titleKey),
            iconName,
            unreadCount: showsUnread ? unreadCount : 0,
          }}
        />
      ))}
    </Tabs.Navigator>
  );
}
