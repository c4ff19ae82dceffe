import {useStore} from 'zustand';
import type {PermissionName, PermissionState} from '@/shared/device';
import {restartApp, setPermission, type PhoneSystem} from '../phone/system';
import {NotificationButton} from './NotificationButton';

const PERMISSIONS: [PermissionName, string][] = [
  ['camera', 'Camera'],
  ['location', 'Location'],
  ['notifications', 'Notifications'],
];
const STATES: [PermissionState, string][] = [
  ['askable', 'Ask'],
  ['granted', 'Allow'],
  ['denied', 'Deny'],
];

export function PhoneControls({title, system}: {title: string; system: PhoneSystem}) {
  const {airplane, permissions, notifications} = useStore(system);

  return (
    <section aria-label={title}>
      <div className="row">
        <h2>{title}</h2>
        <button className="link" onClick={() => restartApp(system)}>
          Restart app
        </button>
      </div>
      <label className="row">
        Airplane mode
        <input
          type="checkbox"
          role="switch"
          checked={airplane}
          onChange={({target}) => system.setState({airplane: target.checked})}
        />
      </label>
      {PERMISSIONS.map(([name, label]) => (
        <div key={name} className="row">
          {label}
          <div className="choices" role="group" aria-label={label}>
            {STATES.map(([state, word]) => (
              <button
                key={state}
                aria-pressed={permissions[name] === state}
                onClick={() => setPermission(system, name, state)}>
                {word}
              </button>
            ))}
          </div>
        </div>
      ))}
      {notifications.length > 0 && (
        <ul className="feed" aria-label="Notifications shown">
          {notifications.map(message => (
            <li key={message.id}>
              <NotificationButton system={system} message={message} />
            </li>
          ))}
        </ul>
      )}
    </section>
  );
}
