import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { useInviteLinks } from '../features/invite/useInviteLinks';
import OnboardingScreen from '../features/settings/screens/OnboardingScreen';
import { selectMyTeamId } from '../features/settings/settingsSlice';
import { useLifecycleEvents } from '../store/useLifecycleEvents';
import { createNavigationTheme } from '../theme/libraryThemes';
import { useTheme } from '../theme/ThemeContext';
import { STACK_SCREENS } from './stackScreens';

const Stack = createNativeStackNavigator();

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
          STACK_SCREENS.map((screenProps) => (
            <Stack.Screen key={screenProps.name} {...screenProps} />
          ))
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default RootNavigator;
