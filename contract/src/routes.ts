import {accountRoutes} from './account';
import {assignmentRoutes} from './assignments';
import {bagOrderRoutes} from './bag-orders';
import {changeLogRoutes} from './change-log';
import {connectionRoutes} from './connections';
import {documentRoutes} from './documents';
import {fleetRoutes} from './fleet';
import {healthRoutes} from './health';
import {homeRoutes} from './home';
import {importRoutes} from './imports';
import {inspectionRoutes} from './inspections';
import {linkKeyRoutes} from './link-keys';
import {mediaRoutes} from './media';
import {messageRoutes} from './messages';
import {notificationRoutes} from './notifications';
import {payrollRoutes} from './payroll';
import {peopleRoutes} from './people';
import {requestRoutes} from './requests';
import {rosterRoutes} from './roster';
import {safetyRoutes} from './safety';
import {scoreRoutes} from './scores';
import {signInRoutes} from './sign-in';
import {webhookRoutes} from './webhooks';

/** Every route of the API, by its operation name. */
export const routes = {
  ...accountRoutes,
  ...assignmentRoutes,
  ...bagOrderRoutes,
  ...changeLogRoutes,
  ...connectionRoutes,
  ...documentRoutes,
  ...fleetRoutes,
  ...healthRoutes,
  ...homeRoutes,
  ...importRoutes,
  ...inspectionRoutes,
  ...linkKeyRoutes,
  ...mediaRoutes,
  ...messageRoutes,
  ...notificationRoutes,
  ...payrollRoutes,
  ...peopleRoutes,
  ...requestRoutes,
  ...rosterRoutes,
  ...safetyRoutes,
  ...scoreRoutes,
  ...signInRoutes,
  ...webhookRoutes,
};
