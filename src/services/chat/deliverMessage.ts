import {ApiError} from '../../api/ApiError';
import {REQUEST_TIMEOUT_MS} from '../../api/client';
import {parseErrorResponse} from '../../api/errorResponse';
import {sendMessage, type Message, type MessageAcknowledgement, type SocketMessage} from '../../api/generated';
import type {Unsubscribe} from '../../types/nativeServices';
import type {Realtime} from '../realtime';

function emitMessage(realtime: Realtime, newMessage: SocketMessage): Promise<Message> {
  let subscriptions: Unsubscribe[] = [];
  return new Promise<Message>((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(new ApiError('timeout', `no message:ack within ${REQUEST_TIMEOUT_MS} ms`));
      // A socket can look connected long after its network has gone.
      realtime.reconnectSocket();
    }, REQUEST_TIMEOUT_MS);

    function handleAcknowledgement({clientId, message, error}: MessageAcknowledgement): void {
      if (clientId !== newMessage.clientId) {
        return;
      }
      if (message) {
        resolve(message);
      } else {
        reject(parseErrorResponse(error));
      }
    }

    subscriptions = [
      () => clearTimeout(timer),
      realtime.onEvent('message:ack', handleAcknowledgement),
      realtime.onDisconnect(() => reject(new ApiError('network_error', 'socket closed before message:ack'))),
    ];
    realtime.emitEvent('message:new', newMessage);
  }).finally(() => subscriptions.forEach(unsubscribe => unsubscribe()));
}

/** Sends over the socket, or over REST while the socket is down, as it stays behind a proxy that blocks WebSockets. */
export function deliverMessage(realtime: Realtime, newMessage: SocketMessage): Promise<Message> {
  const {channelId, ...fields} = newMessage;
  return realtime.isConnected() ? emitMessage(realtime, newMessage) : sendMessage(channelId, fields);
}
