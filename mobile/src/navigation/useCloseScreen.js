import { useNavigation } from '@react-navigation/native';

/**
 * Returns `closeScreen()`, which does nothing once its screen has lost focus. A second tap or a
 * slow write would otherwise make `goBack` close the screen underneath.
 */
export const useCloseScreen = () => {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
};
