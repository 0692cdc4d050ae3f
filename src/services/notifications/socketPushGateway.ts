import {registerPushToken} from '../../api/generated';
import type {PushGateway} from '../../types/nativeServices';
import type {Realtime} from '../realtime';

/** The gateway without a vendor: it delivers while the socket is open, so not to a closed app. */
export function createSocketPushGateway(realtime: Realtime): PushGateway {
  return {
    register: pushToken => registerPushToken({pushToken}),
    onMessage: handler => realtime.onEvent('notification:new', handler),
  };
}
