import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import React from 'react';
import { TabBar, type TabItem } from '../components/TabBar';
import { useReminderLink } from '../hooks/diary/useDailyReminder';
import { useFriendRequestCount } from '../hooks/social/useFriendRequestCount';
import { ClosetScreen } from '../screens/closet/ClosetScreen';
import { MyPageScreen } from '../screens/diary/MyPageScreen';
import { TodayScreen } from '../screens/diary/TodayScreen';
import { DressUpScreen } from '../screens/dressUp/DressUpScreen';
import type { TabParams } from '../types/navigation';

const Tabs = createBottomTabNavigator<TabParams>();

const MainTabBar: React.FC<BottomTabBarProps> = ({ state, navigation }) => {
  const friendRequestCount = useFriendRequestCount();

  const linkToTab = (name: keyof TabParams): Pick<TabItem, 'isSelected' | 'onPress'> => ({
    isSelected: state.routes[state.index].name === name,
    onPress: () => {
      // A selected tab's list scrolls to its top on this event.
      const target = state.routes.find((route) => route.name === name)?.key;
      navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
      navigation.navigate(name);
    },
  });

  return (
    <TabBar
      addLabel="Add item"
      onAddPress={() => navigation.navigate('AddItem')}
      tabs={[
        { label: 'Closet', icon: 'shirt', ...linkToTab('Closet') },
        { label: 'Dress-Up', icon: 'color-wand', ...linkToTab('DressUp') },
        { label: 'Today', icon: 'sunny', ...linkToTab('Today') },
        {
          label: 'My Page',
          icon: 'person-circle',
          badgeCount: friendRequestCount,
          ...linkToTab('MyPage'),
        },
      ]}
    />
  );
};

export const TabNavigator: React.FC = () => {
  useReminderLink();
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(tabBarProps) => <MainTabBar {...tabBarProps} />}
    >
      <Tabs.Screen name="Closet" component={ClosetScreen} />
      <Tabs.Screen name="DressUp" component={DressUpScreen} />
      <Tabs.Screen name="Today" component={TodayScreen} />
      <Tabs.Screen name="MyPage" component={MyPageScreen} />
    </Tabs.Navigator>
  );
};
