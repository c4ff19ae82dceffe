import type {Feature} from '../platform/feature';
import {account} from './account';
import {assignments, routesImporter} from './assignments';
import {bagOrders} from './bag-orders';
import {changeLog} from './change-log';
import {connections} from './connections';
import {documents} from './documents';
import {fleet} from './fleet';
import {health} from './health';
import {home} from './home';
import {createImportsFeature} from './imports';
import {inspections} from './inspections';
import {linkKeys} from './link-keys';
import {media} from './media';
import {messages} from './messages';
import {notifications} from './notifications';
import {payroll} from './payroll';
import {people, rosterImporter} from './people';
import {requests} from './requests';
import {roster} from './roster';
import {routeTexts} from './route-texts';
import {safety, safetyEventImporter} from './safety';
import {scoreImporter, scores} from './scores';
import {signIn} from './sign-in';
import {webhooks} from './webhooks';

export const features: Feature[] = [
  account,
  assignments,
  bagOrders,
  changeLog,
  connections,
  documents,
  fleet,
  health,
  home,
  createImportsFeature([rosterImporter, routesImporter, safetyEventImporter, scoreImporter]),
  inspections,
  linkKeys,
  media,
  messages,
  notifications,
  payroll,
  people,
  requests,
  roster,
  routeTexts,
  safety,
  scores,
  signIn,
  webhooks,
];
