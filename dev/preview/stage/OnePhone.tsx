import {useEffect, useState} from 'react';
import {watch, type PhoneSystem} from '../phone/system';
import {EmployerSystem} from './EmployerSystem';
import {PhoneControls} from './PhoneControls';
import {ReceivedTexts} from './ReceivedTexts';
import {SystemOverlay} from './SystemOverlay';
import {TestLogins} from './TestLogins';

/** The app fills the window. The panel opens from the status bar, where the app has no controls. */
export function OnePhone({system}: {system: PhoneSystem}) {
  const [open, setOpen] = useState(false);
  useEffect(() => watch(system, 'tapped', () => setOpen(false)), [system]);

  return (
    <div className="one-phone">
      <SystemOverlay system={system}>
        <button onClick={() => setOpen(true)}>
          <span>Test panel</span>
        </button>
      </SystemOverlay>
      {open && (
        <dialog
          ref={dialog => dialog?.showModal()}
          className="panel"
          aria-label="Test panel"
          onClose={() => setOpen(false)}>
          <header>
            <h1>Vanside preview</h1>
            <button onClick={() => setOpen(false)}>Back to the app</button>
          </header>
          <TestLogins phoneFor={() => system} />
          <ReceivedTexts />
          <PhoneControls title="This phone" system={system} />
          <EmployerSystem />
        </dialog>
      )}
    </div>
  );
}
