import { range } from 'es-toolkit';
import { afterAll, beforeEach, expect, test, vi } from 'vitest';
import { extractCode, putTopics } from '../helpers/account-requests';
import { syncCompleteCity } from '../helpers/complete-city';
import { WAIT_OPTIONS } from '../helpers/database-locks';
import {
  startEntryProcess,
  startServerProcess,
} from '../helpers/entry-process';
import { listJobStates } from '../helpers/job-queue';
import { insertPremiumUser, insertUser } from '../helpers/row-builders';
import { startSmtpServer } from '../helpers/smtp-server';
import { createTestApp } from '../helpers/test-app';
import { setUpDatabase } from '../helpers/test-database';

const EMAIL = 'ada@cityvane.test';
const { database, databaseUrl } = await setUpDatabase();
const { smtpUrl, messages } = await startSmtpServer({}, afterAll);
const environment = { DATABASE_URL: databaseUrl, SMTP_URL: smtpUrl };
const servers = await Promise.all(
  range(2).map(() => startServerProcess(environment, afterAll)),
);
const origins = servers.map(server => server.origin);
beforeEach(() => {
  messages.length = 0;
});

function sendJson(url, body, { method = 'POST', headers } = {}) {
  return fetch(url, {
    method,
    headers: { ...headers, 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
}

test('a code requested from one API process is accepted by the other', async () => {
  await sendJson(`${origins[0]}/auth/request`, { email: EMAIL });

  const response = await sendJson(`${origins[1]}/auth/verify`, {
    email: EMAIL,
    code: extractCode(messages[0].content),
  });

  expect(response.status).toBe(200);
});

test('the limit of five codes holds across two API processes', async () => {
  const responses = await Promise.all(
    range(10).map(index =>
      sendJson(`${origins[index % 2]}/auth/request`, { email: EMAIL }),
    ),
  );

  expect(responses.filter(response => response.status !== 429)).toHaveLength(5);
});

test('both API processes serve a photo that another process stored', async () => {
  const { photoId } = await syncCompleteCity(database);

  const responses = await Promise.all(
    origins.map(origin => fetch(`${origin}/photos/${photoId}`)),
  );

  expect(
    responses.map(response => response.headers.get('content-type')),
  ).toEqual(['image/jpeg', 'image/jpeg']);
});

test("no client's claim yields Premium on the production entry point", async () => {
  const [origin] = origins;
  const { headers } = await insertUser(database);
  const claim = {
    isPremium: true,
    status: 'active',
    currentPeriodEnd: '2099-01-01T00:00:00Z',
  };

  await sendJson(
    `${origin}/me/subscription`,
    { plan: 'yearly', providerRef: 'forged', ...claim },
    { headers },
  );
  await sendJson(
    `${origin}/me`,
    { units: 'metric', ...claim },
    { method: 'PATCH', headers },
  );

  expect(
    (await fetch(`${origin}/guide?cityKey=vienna`, { headers })).status,
  ).toBe(403);
});

test('two worker processes send each weekly selection once', async () => {
  await syncCompleteCity(database);
  const app = await createTestApp({ database });
  const users = await Promise.all(
    range(5).map(() => insertPremiumUser(database)),
  );
  for (const user of users) {
    await putTopics(app, user, {
      weeklyPushEnabled: false,
      pushToken: null,
      weeklyEmailEnabled: true,
    });
  }

  range(2).forEach(() =>
    startEntryProcess('__tests__/helpers/friday-worker.ts', environment),
  );
  await vi.waitFor(
    async () =>
      expect(await listJobStates(database, 'send-weekly-selections')).toContain(
        'completed',
      ),
    WAIT_OPTIONS,
  );

  const recipients = messages.map(
    message => message.envelope.rcptTo[0].address,
  );
  expect(recipients.sort()).toEqual(users.map(user => user.email).sort());
});
