import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import ArenaStampsScreen from '../features/arenaStamp/screens/ArenaStampsScreen';
import AttendanceFormScreen from '../features/attendance/screens/AttendanceFormScreen';
import BulkEntryScreen from '../features/attendance/screens/BulkEntryScreen';
import FixturePickerScreen from '../features/attendance/screens/FixturePickerScreen';
import TicketDetailScreen from '../features/attendance/screens/TicketDetailScreen';
import SignInScreen from '../features/auth/screens/SignInScreen';
import BackupScreen from '../features/backup/screens/BackupScreen';
import BadgesScreen from '../features/badge/screens/BadgesScreen';
import CalendarScreen from '../features/calendar/screens/CalendarScreen';
import InviteFixturePickerScreen from '../features/invite/screens/InviteFixturePickerScreen';
import InviteLandingScreen from '../features/invite/screens/InviteLandingScreen';
import InviteLinkScreen from '../features/invite/screens/InviteLinkScreen';
import { useInviteLinks } from '../features/invite/useInviteLinks';
import SeasonSummaryScreen from '../features/seasonSummary/screens/SeasonSummaryScreen';
import MyTeamScreen from '../features/settings/screens/MyTeamScreen';
import OnboardingScreen from '../features/settings/screens/OnboardingScreen';
import PrivacyScreen from '../features/settings/screens/PrivacyScreen';
import SettingsScreen from '../features/settings/screens/SettingsScreen';
import { selectMyTeamId } from '../features/settings/settingsSlice';
import LuckyCharmsScreen from '../features/stats/screens/LuckyCharmsScreen';
import PerformanceScreen from '../features/stats/screens/PerformanceScreen';
import SplitsScreen from '../features/stats/screens/SplitsScreen';
import ShareTicketScreen from '../features/share/screens/ShareTicketScreen';
import DecorateScreen from '../features/sticker/screens/DecorateScreen';
import TagEditScreen from '../features/tag/screens/TagEditScreen';
import TagListScreen from '../features/tag/screens/TagListScreen';
import { useLifecycleEvents } from '../store/useLifecycleEvents';
import { createNavigationTheme } from '../theme/libraryThemes';
import { useTheme } from '../theme/ThemeContext';
import TabNavigator from './TabNavigator';

const Stack = createNativeStackNavigator();

// The iOS back swipe would take over a sticker's drag.
const DECORATE_OPTIONS = { gestureEnabled: false };

// Not `presentation: 'modal'`: on iOS that covers dialogs, the snackbar and later screens.
const MODAL_OPTIONS = { animation: 'slide_from_bottom', gestureDirection: 'vertical' };

const RootNavigator = () => {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const hasMyTeam = useSelector(selectMyTeamId) !== null;
  useLifecycleEvents();
  useInviteLinks();

  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {hasMyTeam ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="FixturePicker" component={FixturePickerScreen} />
            <Stack.Screen name="AttendanceForm" component={AttendanceFormScreen} />
            <Stack.Screen name="BulkEntry" component={BulkEntryScreen} />
            <Stack.Screen name="Calendar" component={CalendarScreen} />
            <Stack.Screen name="TicketDetail" component={TicketDetailScreen} />
            <Stack.Screen name="Decorate" component={DecorateScreen} options={DECORATE_OPTIONS} />
            <Stack.Screen name="ShareTicket" component={ShareTicketScreen} />
            <Stack.Screen name="LuckyCharms" component={LuckyCharmsScreen} />
            <Stack.Screen name="Performance" component={PerformanceScreen} />
            <Stack.Screen name="Splits" component={SplitsScreen} />
            <Stack.Screen name="ArenaStamps" component={ArenaStampsScreen} />
            <Stack.Screen name="Badges" component={BadgesScreen} />
            <Stack.Screen name="SeasonSummary" component={SeasonSummaryScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="MyTeam" component={MyTeamScreen} />
            <Stack.Screen name="Privacy" component={PrivacyScreen} />
            <Stack.Screen name="SignIn" component={SignInScreen} options={MODAL_OPTIONS} />
            <Stack.Screen name="InviteFixturePicker" component={InviteFixturePickerScreen} />
            <Stack.Screen name="InviteLink" component={InviteLinkScreen} />
            <Stack.Screen name="InviteLanding" component={InviteLandingScreen} />
            <Stack.Screen name="Backup" component={BackupScreen} />
            <Stack.Screen name="TagList" component={TagListScreen} />
            <Stack.Screen name="TagEdit" component={TagEditScreen} />
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default RootNavigator;
