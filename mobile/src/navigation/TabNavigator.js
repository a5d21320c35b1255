import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import RecordsScreen from '../features/attendance/screens/RecordsScreen';
import HomeScreen from '../features/home/screens/HomeScreen';
import { usePendingInviteNavigation } from '../features/invite/usePendingInviteNavigation';
import { useResultNavigation } from '../features/notification/useResultNavigation';
import FriendsScreen from '../features/ranking/screens/FriendsScreen';
import StatsScreen from '../features/stats/screens/StatsScreen';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator();

const renderTabBar = (tabBarProps) => <TabBar {...tabBarProps} />;

const TabNavigator = () => {
  const { t } = useTranslation();
  usePendingInviteNavigation();
  useResultNavigation();
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Home" component={HomeScreen} options={{ title: t('home.title') }} />
      <Tab.Screen
        name="Records"
        component={RecordsScreen}
        options={{ title: t('records.title') }}
      />
      <Tab.Screen name="Stats" component={StatsScreen} options={{ title: t('stats.title') }} />
      <Tab.Screen name="Friends" component={FriendsScreen} options={{ title: t('ranking.tab') }} />
    </Tab.Navigator>
  );
};

export default TabNavigator;
