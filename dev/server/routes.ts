import type {RequestListener} from 'node:http';
import express from 'express';
import {openSession} from '../../server/src/features/sign-in';
import {insertFleet} from '../../server/src/fleet-command/fleets';
import {sql} from '../../server/src/platform/db';
import type {Services} from '../../server/src/platform/services';
import {seedPerson, unusedPhone, type PersonSeed} from '../../server/test/people';
import {TEST_LOGIN_PHONES} from '../demo/cast';
import {createEmployerRouter} from '../employer/router';
import {allowPreview} from './browser-access';
import type {Mailbox} from './mailbox';

function devRoutes({db, clock}: Services, {texts, pushes}: Mailbox) {
  const router = express.Router().use(express.json());

  // The mailbox outlives a database that was dropped and made again under the same name.
  async function sinceMigration<Item extends {sentAt: string}>(items: Item[]) {
    const {since} = await db.one<{since: string}>(
      sql`select min(run_on)::timestamptz as since from migrations`,
    );
    return {items: items.filter(({sentAt}) => sentAt >= since)};
  }

  router.get('/sms', async ({query}, response) => {
    // An unescaped + in a query string arrives as a space.
    const phone = query.phone?.toString().replace(' ', '+');
    response.json(
      await sinceMigration(texts.newestFirst().filter(text => !phone || text.phone === phone)),
    );
  });

  router.get('/pushes', async ({query}, response) => {
    response.json(
      await sinceMigration(pushes.newestFirst().filter(({token}) => token === query.token)),
    );
  });

  router.get('/logins', async (_request, response) => {
    const items = await db.all(sql`
      select person.name, phone, role, fleet.name as fleet_name
      from people person join fleets fleet on fleet.id = person.fleet_id
      where phone = any(${TEST_LOGIN_PHONES}) and active
      order by array_position(${TEST_LOGIN_PHONES}, phone)`);
    response.json({items});
  });

  router.post('/sign-ins', async ({body}, response) => {
    const {id} = await db.one<{id: string}>(sql`select id from people where phone = ${body.phone}`);
    response.json(await openSession(db, id, clock()));
  });

  router.post('/fleets', async ({body}, response) => {
    const fleet = await insertFleet(db, {
      name: 'Harborview Couriers',
      timezone: 'America/Los_Angeles',
      cameraIntegration: true,
      dispatchPhone: unusedPhone(),
      ...body,
    });
    const people = (body.people as PersonSeed[]).map(async seed => {
      const person = await seedPerson(db, fleet.id, seed);
      return {...person, ...(await openSession(db, person.id, clock()))};
    });
    response.status(201).json({fleet, people: await Promise.all(people)});
  });

  return router;
}

export function withDevRoutes(mailbox: Mailbox) {
  return (api: RequestListener, services: Services): RequestListener => {
    const devApp = express()
      .disable('x-powered-by')
      .use(allowPreview)
      .use('/dev/employer', createEmployerRouter(services))
      .use('/dev', devRoutes(services, mailbox))
      .use(api);
    // Whatever is not from a browser reaches the API directly, as it would in production.
    return (request, response) =>
      (request.headers.origin || request.url?.startsWith('/dev/') ? devApp : api)(
        request,
        response,
      );
  };
}
