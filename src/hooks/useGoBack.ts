import { StackActions, useNavigation } from '@react-navigation/native';

/** Goes back, or to Home when a link opened the screen directly. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return () =>
    navigation.canGoBack()
      ? navigation.goBack()
      : navigation.dispatch(StackActions.replace('Tabs'));
}
