import {randomUUID} from 'node:crypto';
import express from 'express';
import {Webhook} from 'standardwebhooks';
import {deriveSigningSecret} from '../../server/src/features/webhooks';
import type {Services} from '../../server/src/platform/services';
import {createEmployerActions} from './actions';
import {EMPLOYER_WEBHOOK_ID} from './config';
import {EMPLOYER_ACTIONS, type EmployerLogEntry} from './types';

const MAX_LOG_ENTRIES = 30;

/** The simulated employer: an endpoint per action, a webhook receiver, and a log of both. */
export function createEmployerRouter(services: Services) {
  const router = express.Router();
  const actions = createEmployerActions(services);
  const verifier = new Webhook(deriveSigningSecret(services.settings, EMPLOYER_WEBHOOK_ID));
  let logEntries: EmployerLogEntry[] = [];

  function addLogEntry(entry: Omit<EmployerLogEntry, 'id'>) {
    logEntries = [{id: randomUUID(), ...entry}, ...logEntries].slice(0, MAX_LOG_ENTRIES);
  }

  router.get('/log', (_request, response) => {
    response.json({items: logEntries});
  });

  for (const action of EMPLOYER_ACTIONS) {
    router.post(`/${action}`, async (_request, response) => {
      try {
        addLogEntry(await actions[action]());
      } catch (error) {
        addLogEntry({title: 'Request refused', detail: String(error)});
      }
      response.sendStatus(204);
    });
  }

  router.post('/webhooks', express.raw({type: 'application/json'}), ({body, headers}, response) => {
    try {
      const {type} = verifier.verify(body, headers as Record<string, string>) as {type: string};
      addLogEntry({title: `Received ${type}`, detail: 'Signature verified'});
      response.sendStatus(204);
    } catch (error) {
      addLogEntry({title: 'Rejected a webhook', detail: String(error)});
      response.sendStatus(400);
    }
  });

  return router;
}
