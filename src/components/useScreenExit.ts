import {
  StackActions,
  useNavigation,
  useRoute,
  type NavigationAction,
} from '@react-navigation/native';

interface ScreenExit {
  closeScreen(): void;
  replaceScreen(routeName: string, params: object): void;
}

/** For leaving a screen after an awaited request. Does nothing if the user has left it meanwhile. */
export function useScreenExit(): ScreenExit {
  const navigation = useNavigation();
  const route = useRoute();

  function dispatchForScreen(action: NavigationAction): void {
    const stack = navigation.getState();
    if (!stack?.routes.some(({ key }) => key === route.key)) return;
    // Without `target`, the stack applies the action to whichever screen is in front.
    navigation.dispatch({ ...action, target: stack.key });
  }

  return {
    closeScreen: () => dispatchForScreen(StackActions.pop()),
    replaceScreen: (routeName, params) =>
      dispatchForScreen(StackActions.replace(routeName, params)),
  };
}
