import { json, Router } from 'express';
import type { ParsedMail } from 'mailparser';
import type { ServerContext } from '../../src/context.js';
import { hashPassword } from '../../src/modules/auth/password.js';
import {
  createOrganisation,
  createRoom,
  createSensor,
  createSite,
  createUser,
} from '../support/factories.js';

/** Lets the browser tests, which run in another process, use the factories and read e-mails. */
export function createFixtureRouter(context: ServerContext, mails: ParsedMail[]): Router {
  const database = { manager: context.dataSource.manager, clock: context.clock };

  return Router()
    .use(json())
    .post('/organisations', async ({ body }, response) => {
      const organisation = await createOrganisation(database, body.name);
      await database.manager.save(Object.assign(organisation.subscription, body.subscription));
      response.json(organisation);
    })
    .post('/sites', async ({ body }, response) => {
      response.json(await createSite(database, body.customer, body.values));
    })
    .post('/rooms', async ({ body }, response) => {
      response.json(await createRoom(database, body.site, body.values));
    })
    .post('/sensors', async ({ body }, response) => {
      response.json(await createSensor(database, body.organisation, body.values));
    })
    .post('/users', async ({ body }, response) => {
      const passwordHash = await hashPassword(body.password);
      response.json(
        await createUser(database, body.organisation, { ...body.values, passwordHash })
      );
    })
    .get('/mails', ({ query }, response) => {
      const received = mails.filter(({ to }) => [to].flat()[0]?.text === query.to);
      response.json(received.map(({ subject, text }) => ({ subject, text })));
    });
}
