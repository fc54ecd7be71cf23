import { useNavigation } from '@react-navigation/native';

/** Returns a function that goes back, unless the user already left while a request was pending. */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  return function closeScreen() {
    if (navigation.isFocused()) navigation.goBack();
  };
}
