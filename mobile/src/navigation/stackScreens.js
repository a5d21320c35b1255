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
import SeasonSummaryScreen from '../features/seasonSummary/screens/SeasonSummaryScreen';
import MyTeamScreen from '../features/settings/screens/MyTeamScreen';
import PrivacyScreen from '../features/settings/screens/PrivacyScreen';
import SettingsScreen from '../features/settings/screens/SettingsScreen';
import ShareTicketScreen from '../features/share/screens/ShareTicketScreen';
import LuckyCharmsScreen from '../features/stats/screens/LuckyCharmsScreen';
import PerformanceScreen from '../features/stats/screens/PerformanceScreen';
import SplitsScreen from '../features/stats/screens/SplitsScreen';
import DecorateScreen from '../features/sticker/screens/DecorateScreen';
import TagEditScreen from '../features/tag/screens/TagEditScreen';
import TagListScreen from '../features/tag/screens/TagListScreen';
import TabNavigator from './TabNavigator';

// The iOS back swipe would take over a sticker's drag.
const DECORATE_OPTIONS = { gestureEnabled: false };

// Not `presentation: 'modal'`: on iOS that covers dialogs, the snackbar and later screens.
const MODAL_OPTIONS = { animation: 'slide_from_bottom', gestureDirection: 'vertical' };

/** The `Stack.Screen` props of each screen after onboarding. The first is the initial screen. */
export const STACK_SCREENS = [
  { name: 'Tabs', component: TabNavigator },
  { name: 'FixturePicker', component: FixturePickerScreen },
  { name: 'AttendanceForm', component: AttendanceFormScreen },
  { name: 'BulkEntry', component: BulkEntryScreen },
  { name: 'Calendar', component: CalendarScreen },
  { name: 'TicketDetail', component: TicketDetailScreen },
  { name: 'Decorate', component: DecorateScreen, options: DECORATE_OPTIONS },
  { name: 'ShareTicket', component: ShareTicketScreen },
  { name: 'LuckyCharms', component: LuckyCharmsScreen },
  { name: 'Performance', component: PerformanceScreen },
  { name: 'Splits', component: SplitsScreen },
  { name: 'ArenaStamps', component: ArenaStampsScreen },
  { name: 'Badges', component: BadgesScreen },
  { name: 'SeasonSummary', component: SeasonSummaryScreen },
  { name: 'Settings', component: SettingsScreen },
  { name: 'MyTeam', component: MyTeamScreen },
  { name: 'Privacy', component: PrivacyScreen },
  { name: 'SignIn', component: SignInScreen, options: MODAL_OPTIONS },
  { name: 'InviteFixturePicker', component: InviteFixturePickerScreen },
  { name: 'InviteLink', component: InviteLinkScreen },
  { name: 'InviteLanding', component: InviteLandingScreen },
  { name: 'Backup', component: BackupScreen },
  { name: 'TagList', component: TagListScreen },
  { name: 'TagEdit', component: TagEditScreen },
];
