import { addMonths } from 'date-fns/addMonths';
import express, { type RequestHandler, type Router } from 'express';
import { z } from 'zod';

import { PLAN_MONTH_COUNTS, planIdSchema } from '@/domain/entitlement';

import type { EmulatorAdmin } from './admin';
import type { InboxMessage } from './smtpServer';

interface RouterOptions {
  admin: EmulatorAdmin;
  isReady: () => boolean;
  listMessages: () => InboxMessage[];
}

const purchaseSchema = z.object({ planId: planIdSchema });

const allowAnyOrigin: RequestHandler = (_request, response, next) => {
  response.set('Access-Control-Allow-Origin', '*');
  response.set('Access-Control-Allow-Headers', 'Authorization, Content-Type');
  next();
};

/** Stands in for a store's server notification. */
function createPurchaseHandler(admin: EmulatorAdmin): RequestHandler {
  return async (request, response) => {
    const idToken = request.get('Authorization')?.replace(/^Bearer /, '') ?? '';
    const decodedToken = await admin.auth.verifyIdToken(idToken, true).catch(() => null);
    if (!decodedToken) {
      response.status(401).json({ error: 'Authorization header has no valid ID token' });
      return;
    }

    const purchase = purchaseSchema.safeParse(request.body);
    if (!purchase.success) {
      response.status(400).json({ error: z.prettifyError(purchase.error) });
      return;
    }

    const plan = purchase.data.planId;
    const currentPeriodEnd = addMonths(new Date(), PLAN_MONTH_COUNTS[plan]);
    await admin.writeEntitlement(decodedToken.uid, { plan, currentPeriodEnd });
    response.sendStatus(204);
  };
}

export function createBackendRouter({ admin, isReady, listMessages }: RouterOptions): Router {
  const router = express.Router();
  router.use(allowAnyOrigin);
  router.get('/status', (_request, response) => {
    response.status(isReady() ? 200 : 503).json({ isReady: isReady() });
  });
  router.get('/inbox', (_request, response) => {
    response.json(listMessages());
  });
  router.post('/purchases', express.json(), createPurchaseHandler(admin));
  return router;
}
