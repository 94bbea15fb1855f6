export interface TestLogin {
  email: string;
  password: string;
}

const TEST_PASSWORD = 'lastleaf-test';

/** Accounts seeded into the Auth emulator, one for each entitlement status. */
export const TEST_LOGINS = {
  free: { email: 'free@lastleaf.test', password: TEST_PASSWORD },
  active: { email: 'active@lastleaf.test', password: TEST_PASSWORD },
  grace: { email: 'grace@lastleaf.test', password: TEST_PASSWORD },
  expired: { email: 'expired@lastleaf.test', password: TEST_PASSWORD },
} satisfies Record<string, TestLogin>;
