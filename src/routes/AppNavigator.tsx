import type { NavigationContainerRef } from '@react-navigation/native';
import { getLinkingURL } from 'expo-linking';
import { useMemo, useState, type ReactElement, type Ref } from 'react';

import { useAppSelector } from '../redux/hooks';
import { selectAudience } from './audience';
import { createLinking, DeferredLink } from './linking';
import { NavigationShell } from './NavigationShell';
import { RootStack } from './RootStack';
import type { StackParamList } from './types';

/** Starts from the home screen, with no sheet open, whenever the audience changes. */
export function AppNavigator({
  ref,
}: {
  ref?: Ref<NavigationContainerRef<StackParamList>>;
}): ReactElement {
  const audience = useAppSelector(selectAudience);
  const [deferredLink] = useState(() => new DeferredLink(getLinkingURL()));
  const linking = useMemo(() => createLinking(audience, deferredLink), [audience, deferredLink]);
  return (
    <NavigationShell key={audience} ref={ref} linking={linking}>
      <RootStack audience={audience} />
    </NavigationShell>
  );
}
