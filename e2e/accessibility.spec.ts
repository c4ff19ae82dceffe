import {expect, test} from './support';
import {findAxeViolations} from './support/axe';

// `npm run screenshots` runs the same check on every other screen and sheet.
const TAB_NAMES_BY_ROLE = {
  Driver: ['Home', 'Score', 'Messages', 'Safety', 'Me'],
  Dispatcher: ['Roster', 'Inbox', 'Reviews', 'Documents'],
  HR: ['Approvals'],
};

for (const [role, tabNames] of Object.entries(TAB_NAMES_BY_ROLE)) {
  test(`axe finds no violation on the ${role} tabs`, async ({openPhone, server}) => {
    const phone = await openPhone(await server.demoLogin(role));

    for (const tabName of tabNames) {
      await phone.openTab(tabName);
      await expect(phone.getByRole('progressbar', {name: 'Loading'})).toHaveCount(0);
      expect(await findAxeViolations(phone), tabName).toEqual([]);
    }
  });
}
