import { NavigationRouteContext, useNavigation } from '@react-navigation/native';
import { use, type ReactElement } from 'react';

import { Banner } from '../../components/Banner';
import { CloudCross, Danger } from '../../components/icons';
import { formatCount } from '../../domain/plural';
import { useRefusedEntries, useUnsentCount } from '../../offline/queueHooks';
import { useIsOnline } from '../../redux/connectivitySlice';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { storageNoticeDismissed } from '../../redux/storageStatusSlice';

function OfflineBanner(): ReactElement {
  const refusedCount = useRefusedEntries().length;
  const pendingCount = useUnsentCount() - refusedCount;
  const message =
    pendingCount > 0
      ? `${formatCount(pendingCount, 'change')} waiting to send`
      : 'Showing the last loaded data';
  return <Banner icon={CloudCross} title="Offline" message={message} />;
}

function NotSavedBanner(): ReactElement | null {
  const navigation = useNavigation();
  const routeName = use(NavigationRouteContext)?.name;
  const refusedCount = useRefusedEntries().length;
  if (refusedCount === 0 || routeName === 'NotSaved' || routeName === 'TwoStepGate') return null;
  return (
    <Banner
      icon={Danger}
      tone="danger"
      title={`${formatCount(refusedCount, 'change')} not saved`}
      onPress={() => navigation.navigate('NotSaved')}
    />
  );
}

function StorageBanner(): ReactElement | null {
  const dispatch = useAppDispatch();
  const { hasWriteFailed, hasUnreadableWrites } = useAppSelector((state) => state.storageStatus);
  if (!hasWriteFailed && !hasUnreadableWrites) return null;
  return (
    <Banner
      icon={Danger}
      tone="danger"
      title={hasWriteFailed ? 'Can’t save on this phone' : 'Unsent changes were unreadable'}
      message={`${hasWriteFailed ? 'Free up some space, then check' : 'Check'} your latest changes. Tap to dismiss.`}
      onPress={() => dispatch(storageNoticeDismissed())}
    />
  );
}

/** Shown under the header of every screen. */
export function StatusBanners(): ReactElement {
  const isOnline = useIsOnline();
  return (
    <>
      {!isOnline && <OfflineBanner />}
      <NotSavedBanner />
      <StorageBanner />
    </>
  );
}
