import { type NavigationAction, StackActions, useNavigation } from '@react-navigation/native';

interface ScreenExit {
  closeScreen(): void;
  replaceScreen(routeName: string, params: object): void;
}

/** For leaving a screen after an awaited request. Does nothing if the user has left it meanwhile. */
export function useScreenExit(): ScreenExit {
  const navigation = useNavigation();
  // Without `target`, the stack applies the action to whichever screen is in front.
  const dispatchForScreen = (action: NavigationAction): void =>
    navigation.dispatch((state) => ({ ...action, target: state.key }));
  return {
    closeScreen: () => dispatchForScreen(StackActions.pop()),
    replaceScreen: (routeName, params) =>
      dispatchForScreen(StackActions.replace(routeName, params)),
  };
}
