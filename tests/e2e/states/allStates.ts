import { ACCOUNT_STATES } from './account';
import { ENDING_STATES } from './ending';
import { LOOKUP_STATES } from './lookup';
import { PREMIUM_STATES } from './premium';
import { SETTINGS_STATES } from './settings';
import { SHELF_STATES } from './shelf';

export const ALL_STATES = {
  ...SHELF_STATES,
  ...LOOKUP_STATES,
  ...ENDING_STATES,
  ...SETTINGS_STATES,
  ...ACCOUNT_STATES,
  ...PREMIUM_STATES,
};
