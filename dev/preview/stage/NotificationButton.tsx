import type {PushMessage} from '@vanside/contract';
import {tapNotification, type PhoneSystem} from '../phone/system';

export function NotificationButton({system, message}: {system: PhoneSystem; message: PushMessage}) {
  return (
    <button className="two-lines" onClick={() => tapNotification(system, message)}>
      <strong>{message.title}</strong>
      <small>{message.body}</small>
    </button>
  );
}
