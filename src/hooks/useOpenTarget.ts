import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import type {Target} from '../utils/links';

/** Returns a function that opens an item's screen. For an item that is gone, that screen says "No longer available". */
export function useOpenTarget(): (target: Target) => void {
  const navigation = useNavigation();
  return useCallback(
    ({targetType, id, sequence, section, occurrenceStart}) => {
      switch (targetType) {
        case 'channel':
          return navigation.navigate('Thread', {channelId: id, aroundSequence: sequence});
        case 'document':
          return navigation.navigate('Document', {documentId: id, section});
        case 'task':
          return navigation.navigate('Task', {taskId: id});
        case 'event':
          return navigation.navigate('Event', {eventId: id, occurrenceStart});
        case 'purchase_order':
          return navigation.navigate('PurchaseOrder', {orderId: id});
        case 'dashboard':
          return navigation.navigate('Dashboard', {dashboardId: id});
      }
    },
    [navigation],
  );
}
