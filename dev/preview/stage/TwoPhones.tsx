import {isStaff} from '@vanside/contract';
import type {PhoneSystem} from '../phone/system';
import {EmployerSystem} from './EmployerSystem';
import {PhoneControls} from './PhoneControls';
import {ReceivedTexts} from './ReceivedTexts';
import {SystemOverlay} from './SystemOverlay';
import {TestLogins} from './TestLogins';

const PHONES = [
  {name: 'driver', title: 'Driver’s phone'},
  {name: 'staff', title: 'Staff phone'},
] as const;

export function TwoPhones({systems}: {systems: Record<'driver' | 'staff', PhoneSystem>}) {
  return (
    <div className="stage">
      <main className="phones">
        {PHONES.map(({name, title}) => (
          <figure key={name}>
            <figcaption>{title}</figcaption>
            <div className="handset">
              <iframe title={title} src={`/phone.html?name=${name}`} />
              <SystemOverlay system={systems[name]} />
            </div>
          </figure>
        ))}
      </main>
      <aside className="panel" aria-label="Test panel">
        <header>
          <h1>Vanside preview</h1>
        </header>
        <TestLogins phoneFor={role => (isStaff(role) ? systems.staff : systems.driver)} />
        <ReceivedTexts />
        {PHONES.map(({name, title}) => (
          <PhoneControls key={name} title={title} system={systems[name]} />
        ))}
        <EmployerSystem />
      </aside>
    </div>
  );
}
