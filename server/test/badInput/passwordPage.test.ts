import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { RateLimit } from '../../src/modules/auth/rateLimit.entity.js';
import { createAccount, getLinkPath } from '../support/accounts.js';
import { useTestServer } from '../support/testServer.js';
import {
  encodeUrlValue,
  ODD_URL_VALUES,
  PROPERTY_TEST_OPTIONS,
  createRunParameters,
  textArbitrary,
} from './oddValues.js';

const server = useTestServer();

const FORM_TYPE = 'application/x-www-form-urlencoded';

async function createLinkToken() {
  const { email } = await createAccount(server);
  await server.createClient().post('/auth/forgot').send({ email }).expect(202);
  await server.context.backgroundTasks.waitUntilIdle();
  const linkPath = getLinkPath(server.sentMails.at(-1)?.text);
  // The requests of all tests come from one address.
  await server.manager.deleteAll(RateLimit);
  return new URL(linkPath, server.url).searchParams.get('token');
}

function getPage(query: string) {
  return fetch(`${server.url}/auth/password?${query}`);
}

function postForm(body: string, contentType = FORM_TYPE) {
  const headers = { 'content-type': contentType };
  return fetch(`${server.url}/auth/password`, { method: 'POST', headers, body });
}

async function expectPage(response: Response, statuses: number[]) {
  expect(response.status).toBeOneOf(statuses);
  expect(await response.text()).toContain('<h1');
}

async function checkOddValues(name: string, check: (encodedValue: string) => Promise<void>) {
  const property = fc.asyncProperty(textArbitrary.map(encodeUrlValue), check);
  await fc.assert(property, createRunParameters([...ODD_URL_VALUES, `a&${name}=b`]));
}

describe('the password page', PROPERTY_TEST_OPTIONS, () => {
  it('says that a link with an odd token no longer works', () =>
    checkOddValues('token', async token => {
      await expectPage(await getPage(`token=${token}`), [410]);
      await expectPage(await postForm(`token=${token}&password=long-enough`), [410]);
    }));

  it('shows the form whatever lang is', async () => {
    const token = await createLinkToken();
    await checkOddValues('lang', async lang =>
      expectPage(await getPage(`token=${token}&lang=${lang}`), [200])
    );
  });

  it('saves an odd password or shows the form again', async () => {
    let token = await createLinkToken();
    await checkOddValues('password', async password => {
      const response = await postForm(`token=${token}&password=${password}`);
      await expectPage(response, [200, 400]);
      if (response.ok) token = await createLinkToken();
    });
  });

  it.each([
    ['JSON', 410, '{"token":"a"}', 'application/json'],
    ['an unknown charset', 400, 'token=a', `${FORM_TYPE}; charset=x`],
    ['a form over 100 kB', 413, `token=${'a'.repeat(102_400)}`, FORM_TYPE],
    ['a form of over 1,000 fields', 413, 'a=1&'.repeat(1001), FORM_TYPE],
  ])('answers %s with a page and %i', async (_name, status, body, contentType) =>
    expectPage(await postForm(body, contentType), [status])
  );

  it.each(['%00', '%E0%A4%A', 'x'.repeat(5000), 'roboto/%00'])(
    'answers the odd asset path %# with a 4xx',
    async path => {
      expect((await fetch(`${server.url}/auth/assets/${path}`)).status).toBeOneOf([400, 404]);
    }
  );
});
