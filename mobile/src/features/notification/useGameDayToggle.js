import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useStore } from 'react-redux';
import { useWriteDispatch } from '../../store/useWriteDispatch';
import { selectIsSignedIn } from '../auth/authSlice';
import { updateSettings } from '../settings/settingsSlice';

/** Returns `setToggle(settingName, isOn)`, which asks for sign-in and permission to switch on. */
export const useGameDayToggle = (requestPermission) => {
  const navigation = useNavigation();
  const store = useStore();
  const dispatchWrite = useWriteDispatch();
  const pendingSettingNameRef = useRef(null);

  const saveToggle = useCallback(
    async (settingName, isOn) => {
      if (isOn) {
        await requestPermission();
      }
      await dispatchWrite(updateSettings({ [settingName]: isOn }));
    },
    [dispatchWrite, requestPermission],
  );

  useFocusEffect(
    useCallback(() => {
      if (pendingSettingNameRef.current !== null && selectIsSignedIn(store.getState())) {
        saveToggle(pendingSettingNameRef.current, true);
      }
      pendingSettingNameRef.current = null;
    }, [saveToggle, store]),
  );

  return (settingName, isOn) => {
    if (selectIsSignedIn(store.getState())) {
      saveToggle(settingName, isOn);
    } else {
      pendingSettingNameRef.current = settingName;
      navigation.navigate('SignIn');
    }
  };
};
