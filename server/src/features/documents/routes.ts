import {documentFileName, routes} from '@vanside/contract';
import {dateIn} from '../../platform/fleet-time';
import {handle} from '../../platform/http';
import {readFleet} from '../fleet';
import {issueDocument, withdrawDocument} from './issuing';
import {renderPdf} from './pdf';
import {countDocuments, listDocuments} from './queries';
import {openDocument, readEvidence} from './reading';
import {declineDocument, signDocument} from './signing';

export const handlers = [
  handle(routes.listDocuments, ({caller, query, now}, {db}) =>
    listDocuments(db, caller, query, dateIn(caller.timezone, now)),
  ),

  handle(routes.countDocuments, ({caller, query, now}, {db}) =>
    countDocuments(db, caller, dateIn(caller.timezone, now), query.driverId),
  ),

  handle(routes.getDocument, async ({caller, now, params: {id}}, services) => {
    const {record} = await openDocument({caller, now}, id, services);
    return record;
  }),

  handle(routes.getDocumentPdf, async ({caller, now, params: {id}, response}, services) => {
    const evidence = await openDocument({caller, now}, id, services);
    const pdf = await renderPdf(evidence, await readFleet(services.db, caller.fleetId), now);
    const {kind, createdAt} = evidence.record;
    response.attachment(documentFileName(kind, dateIn(caller.timezone, new Date(createdAt))));
    response.send(pdf);
  }),

  handle(routes.issueDocument, async ({caller, now, body, response}, services) => {
    const {id, isReplay} = await services.db.transaction(tx =>
      issueDocument(tx, {caller, now}, body),
    );
    if (isReplay) response.status(200);
    return (await readEvidence(caller, id, services)).record;
  }),

  handle(routes.signDocument, async ({caller, now, params: {id}, body}, services) => {
    await services.db.transaction(tx => signDocument(tx, services.files, {caller, now}, id, body));
    return (await readEvidence(caller, id, services)).record;
  }),

  handle(routes.declineDocument, async ({caller, now, params: {id}, body}, services) => {
    await services.db.transaction(tx => declineDocument(tx, {caller, now}, id, body.reason));
    return (await readEvidence(caller, id, services)).record;
  }),

  handle(routes.withdrawDocument, async ({caller, now, params: {id}, body}, services) => {
    await services.db.transaction(tx => withdrawDocument(tx, {caller, now}, id, body.reason));
    return (await readEvidence(caller, id, services)).record;
  }),
];
