import { initializeApp } from 'firebase-admin/app';

export { deleteAccountRecords } from './deleteAccountRecords';
export { getEntitlement } from './getEntitlement';
export { sendSignInCode } from './sendSignInCode';
export { verifySignInCode } from './verifySignInCode';

initializeApp();
