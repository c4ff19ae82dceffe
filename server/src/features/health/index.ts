import {routes} from '@vanside/contract';
import {sql} from '../../platform/db';
import type {Feature} from '../../platform/feature';
import {handle} from '../../platform/http';

export const health: Feature = {
  handlers: [
    handle(routes.checkHealth, async (_call, {db}) => {
      await db.run(sql`select`);
    }),
  ],
};
