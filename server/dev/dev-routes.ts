import type { FastifyInstance } from 'fastify';
import type { DevServer } from './create-dev-server.js';
import { createOperatorInvite, type DevAccountOptions, signInWithoutCode } from './dev-accounts.js';

/** Shortcuts for browser tests and screenshots. They answer requests from this machine only. */
export async function registerDevRoutes({ app, outbox, clock }: DevServer): Promise<void> {
  await app.register(
    async (fastify: FastifyInstance) => {
      fastify.addHook('onRequest', async (request, reply) => {
        if (request.ip !== '127.0.0.1') await reply.status(404).send();
      });
      fastify.post('/invites', async () => ({ code: await createOperatorInvite(app) }));
      fastify.post<{ Body: DevAccountOptions }>('/sessions', async ({ body }) => {
        const { id, token } = await signInWithoutCode(app, body);
        return { id, token };
      });
      fastify.get<{ Params: { target: string } }>('/codes/:target', async ({ params }) => ({
        code: outbox.findLatestCode(params.target),
      }));
      fastify.put<{ Body: { now?: string } }>('/clock', async ({ body }) => {
        clock.setNow(body.now);
        return {};
      });
    },
    { prefix: '/dev' },
  );
}
