import { test as baseTest, expect } from '@playwright/test';
import {
  createControlClient,
  type ControlClient,
} from '../../controls/control-client';
import { createAppDriver, type AppDriver } from './app-driver';
import { TEST_TIME } from './test-time';

export { expect };

export const test = baseTest.extend<{ server: ControlClient; app: AppDriver }>({
  baseURL: process.env.TEST_PREVIEW_URL,

  async context({ context }, use) {
    const pageErrors = [];
    context.on('weberror', webError => pageErrors.push(webError.error().stack));
    // A link that the app opens gets an empty page, so that no test needs the internet.
    await context.route(/^https:/, route =>
      route.fulfill({ contentType: 'text/html' }),
    );
    await use(context);
    expect(pageErrors, 'uncaught page errors').toEqual([]);
  },

  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  async server({}, use) {
    const server = createControlClient(process.env.TEST_API_URL);
    await server.setClock(TEST_TIME);
    await server.resetState();
    await use(server);
  },

  async app({ page, server }, use) {
    await use(createAppDriver(page, server));
  },
});

/** Returns the code in the newest mail. Call it once the app asks for the code. */
export async function getSignInCode(server: ControlClient) {
  const { mails } = await server.getStatus();
  expect(mails, 'sent mails').not.toEqual([]);
  return /\d{6}/.exec(mails.at(-1).subject)[0];
}
