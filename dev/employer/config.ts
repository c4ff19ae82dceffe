import type {LinkScope} from '@vanside/contract';
import {keyedHash} from '../../server/src/platform/secrets';
import type {Settings} from '../../server/src/platform/settings';

/** The demo fleet that the simulated employer is linked to. The other one stays unlinked. */
export const EMPLOYER_FLEET_NAME = 'Cascade Parcel';

export const EMPLOYER_WEBHOOK_ID = '5b0d7c1e-8a43-4f6b-9c25-7e1f3a9d6b80';

/** The simulated systems' scopes, keyed by the names of their link keys. */
export const EMPLOYER_SYSTEMS = {
  'Route planner': ['roster', 'routing'],
  'Camera provider': ['safety'],
  'Back office': ['scores', 'payroll'],
} satisfies Record<string, LinkScope[]>;

export type EmployerSystemName = keyof typeof EMPLOYER_SYSTEMS;

/** Deterministic, because the database stores only a key's hash and the simulator stores nothing. */
export const deriveEmployerKey = ({secret}: Settings, systemName: string) =>
  `vsk_${keyedHash(secret, 'employer-key', systemName)}`;

/** The simulator is mounted on the dev server, so both share this host. */
export const getEmployerHost = (port: number) => `127.0.0.1:${port}`;
