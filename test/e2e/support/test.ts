import { test as base, expect } from '@playwright/test';
import { getSmtpUrl, getTestConfig } from '@/dev/stack/config';
import { createBackend } from '@/test/support/createBackend';

const config = getTestConfig();

/** What Chromium and Firestore log while a test has switched the network off. */
const OFFLINE_MESSAGE = /ERR_INTERNET_DISCONNECTED|Could not reach Cloud Firestore backend/;

/** Firestore requests this image after a dropped connection. Its host does not resolve in tests. */
const CONNECTIVITY_PROBE_PATH = '/images/cleardot.gif';

function collectConsoleErrors(context, errors) {
  context.on('weberror', (webError) => errors.push(webError.error().stack));
  context.on('console', (message) => {
    if (message.type() !== 'error' || OFFLINE_MESSAGE.test(message.text())) return;
    if (message.location().url.includes(CONNECTIVITY_PROBE_PATH)) return;
    // A coded refusal is an HTTP 4xx response, which Chromium logs as an error.
    const isRefusal =
      message.location().url.includes(`:${config.ports.functions}/`) &&
      /status of 4/.test(message.text());
    if (!isRefusal) errors.push(`${message.text()} (${message.location().url})`);
  });
}

export const test = base.extend({
  /** The stack's database, shared by all flows: each flow creates its own accounts and clubs. */
  // eslint-disable-next-line no-empty-pattern -- Playwright requires the destructuring pattern.
  backend: async ({}, provide) => {
    await provide(createBackend(config.projectId, getSmtpUrl(config)));
  },

  /** Fails the flow if it is not empty at the end. */
  consoleErrors: [
    async ({ context }, provide) => {
      const errors = [];
      collectConsoleErrors(context, errors);
      await provide(errors);
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],

  /** Opens a page with separate storage, as on a second device. */
  openDevice: async ({ browser, consoleErrors }, provide) => {
    const contexts = [];
    await provide(async (contextOptions = {}) => {
      const context = await browser.newContext(contextOptions);
      collectConsoleErrors(context, consoleErrors);
      contexts.push(context);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect };
