import {useEffect, useState, type ReactElement} from 'react';
import IconDisc from '../../../components/primitives/IconDisc';
import ListRow from '../../../components/primitives/ListRow';
import RowGroup from '../../../components/primitives/RowGroup';
import {useNativeServices} from '../../../hooks/useAppServices';
import {useIsAppActive} from '../../../hooks/useIsAppActive';
import type {NotificationPermission} from '../../../types/nativeServices';

export default function PermissionBanner(): ReactElement | null {
  const {localNotifications} = useNativeServices();
  const isAppActive = useIsAppActive();
  const [permission, setPermission] = useState<NotificationPermission>();

  // Read again on each return, because the user may have been to the system settings.
  useEffect(() => {
    if (isAppActive) {
      void localNotifications.getPermission().then(setPermission);
    }
  }, [isAppActive, localNotifications]);

  if (permission === undefined || permission === 'granted') {
    return null;
  }
  const link =
    permission === 'denied'
      ? {label: 'Open system settings', onPress: () => localNotifications.openSettings()}
      : {label: 'Turn on alerts', onPress: () => localNotifications.requestPermission().then(setPermission)};
  return (
    <RowGroup link={link}>
      <ListRow
        title="Alerts are off"
        caption="Notifications still appear here, but your device will not announce them."
        leading={<IconDisc icon="bell-off-outline" tone="warning" />}
      />
    </RowGroup>
  );
}
