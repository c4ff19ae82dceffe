import {useQuery} from '@tanstack/react-query';
import {isStaff, type Role} from '@vanside/contract';
import {useState} from 'react';
import {phoneInWords} from '@/shared/lib';
import type {PhoneSystem} from '../phone/system';
import {devServer} from '../server';
import {useTestSignIn} from './use-test-sign-in';

export function TestLogins({phoneFor}: {phoneFor(role: Role): PhoneSystem}) {
  const {data: logins = [], isError} = useQuery({queryKey: ['logins'], queryFn: devServer.logins});
  const signIn = useTestSignIn(phoneFor);
  const fleets = [...new Set(logins.map(login => login.fleetName))];
  const [fleet = fleets[0], setFleet] = useState<string>();

  const people = logins.filter(login => login.fleetName === fleet);
  const columns = {
    Drivers: people.filter(({role}) => !isStaff(role)),
    Staff: people.filter(({role}) => isStaff(role)),
  };

  return (
    <section aria-label="Test logins">
      <div className="row">
        <h2>Tap to sign in</h2>
        <select aria-label="Fleet" value={fleet} onChange={({target}) => setFleet(target.value)}>
          {fleets.map(name => (
            <option key={name}>{name}</option>
          ))}
        </select>
      </div>
      <div className="logins">
        {Object.entries(columns).map(([title, column]) => (
          <ul key={title} className="feed" aria-label={title}>
            {column.map(login => (
              <li key={login.phone}>
                <button className="two-lines" onClick={() => signIn.mutate(login)}>
                  <strong>{login.name}</strong>
                  <small>{login.role}</small>
                  <small>{phoneInWords(login.phone)}</small>
                </button>
              </li>
            ))}
          </ul>
        ))}
      </div>
      {isError && <p role="alert">The dev server isn’t answering. Is it still running?</p>}
      {signIn.error && <p role="alert">{signIn.error.message}</p>}
    </section>
  );
}
