import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { FormikContext } from 'formik';
import { type ReactNode, use, useId, useLayoutEffect } from 'react';

import { OverlayContext } from './OverlayHost';

/** Renders `children` in the `OverlayHost`, with the caller's navigation and Formik contexts. */
export function Portal({ children }: { children: ReactNode }): null {
  const setOverlays = use(OverlayContext);
  if (setOverlays === null) throw new Error('Portal was rendered outside OverlayHost');
  const id = useId();
  const navigation = use(NavigationContext);
  const route = use(NavigationRouteContext);
  const formik = use(FormikContext);

  useLayoutEffect(() => {
    const overlay = (
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <FormikContext value={formik}>{children}</FormikContext>
        </NavigationRouteContext>
      </NavigationContext>
    );
    setOverlays((overlays) => new Map(overlays).set(id, overlay));
  }, [children, formik, id, navigation, route, setOverlays]);

  useLayoutEffect(
    () => () => setOverlays((overlays) => new Map([...overlays].filter(([key]) => key !== id))),
    [id, setOverlays],
  );

  return null;
}
