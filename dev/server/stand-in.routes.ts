import { PurchaseReceiptSchema } from '@cityvane/shared';
import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { Type } from '@sinclair/typebox';
import { SystemActionSchema } from '../controls/control.schema';
import {
  findLatestDeviceReceipt,
  insertPurchase,
} from '../database/purchase.repository';
import type { DevDependencies } from './dev-dependencies';

const PurchaseBodySchema = Type.Pick(PurchaseReceiptSchema, ['plan']);

const PushPayloadSchema = Type.Object({
  title: Type.String(),
  body: Type.String(),
  eventIds: Type.Array(Type.String()),
});

/** The routes that the app's stand-ins call in place of a store, a push service and the system. */
export const standInRoutes: FastifyPluginAsyncTypebox<DevDependencies> = async (
  app,
  { database, clock, state },
) => {
  app.post(
    '/dev/purchases',
    { schema: { body: PurchaseBodySchema } },
    async request => ({
      data: await insertPurchase(database, 'device', {
        plan: request.body.plan,
        purchasedAt: clock.getCurrentTime(),
        cancelledAt: null,
      }),
    }),
  );

  app.get('/dev/purchases/restorable', async () => ({
    data: await findLatestDeviceReceipt(database),
  }));

  app.post(
    '/dev/opened-notifications',
    { schema: { body: PushPayloadSchema } },
    async request => {
      state.openedNotifications.push(request.body);
      return {};
    },
  );

  app.delete('/dev/opened-notifications', async () => ({
    data: state.openedNotifications.splice(0),
  }));

  app.post(
    '/dev/system-actions',
    { schema: { body: SystemActionSchema } },
    async request => {
      state.systemActions.push(request.body);
      return {};
    },
  );
};
