import type {PermissionName, Permissions} from '@/shared/device';
import {setPermission, type PhoneSystem} from '../phone/system';

const USES: Record<PermissionName, string> = {
  camera: 'take pictures',
  location: 'use this phone’s location',
  notifications: 'send you notifications',
};

async function showSystemPrompt(question: string): Promise<boolean> {
  const dialog = document.createElement('dialog');
  dialog.className = 'system-prompt';
  dialog.ariaLabel = question;
  dialog.innerHTML =
    '<form method="dialog"><button value="allow">Allow</button><button>Deny</button></form>';
  dialog.prepend(question);
  document.body.append(dialog);
  dialog.showModal();
  await new Promise(resolve => (dialog.onclose = resolve));
  dialog.remove();
  return dialog.returnValue === 'allow';
}

export function createPermissions(system: PhoneSystem): Permissions {
  const stateOf = (name: PermissionName) => system.getState().permissions[name];

  async function ask(name: PermissionName, opening: string) {
    const allowed = await showSystemPrompt(`${opening} Vanside to ${USES[name]}?`);
    setPermission(system, name, allowed ? 'granted' : 'denied');
  }

  return {
    check: async name => stateOf(name),
    async request(name) {
      if (stateOf(name) === 'askable') await ask(name, 'Allow');
      return stateOf(name);
    },
    openSettings: async name => void ask(name, 'Settings: allow'),
  };
}
