import { addDays } from 'date-fns/addDays';

import type { EmulatorAdmin, EntitlementRecord } from './admin';
import { TEST_LOGINS, type TestLogin } from './testLogins';

export async function seedTestLogins(admin: EmulatorAdmin): Promise<void> {
  async function createAccount(login: TestLogin, record?: EntitlementRecord): Promise<void> {
    const user = await admin.auth.createUser({ ...login, emailVerified: true });
    if (record) await admin.writeEntitlement(user.uid, record);
  }

  const now = new Date();
  await Promise.all([
    createAccount(TEST_LOGINS.free),
    createAccount(TEST_LOGINS.active, { plan: 'annual', currentPeriodEnd: addDays(now, 200) }),
    createAccount(TEST_LOGINS.grace, {
      plan: 'monthly',
      currentPeriodEnd: addDays(now, -2),
      gracePeriodEnd: addDays(now, 14),
    }),
    createAccount(TEST_LOGINS.expired, { plan: 'quarterly', currentPeriodEnd: addDays(now, -40) }),
  ]);
}
