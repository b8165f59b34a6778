/* eslint-disable no-empty-pattern -- Playwright reads fixtures from the pattern. */
import { test as baseTest, expect } from '@playwright/test';
import createScenario from './createScenario';
import launchPhone from './launchPhone';
import startBackend from './startBackend';

export { expect };

export const test = baseTest.extend({
  backend: [
    async ({}, provide) => {
      const backend = await startBackend();
      await provide(backend);
      await backend.stop();
    },
    { scope: 'worker', timeout: 120000 },
  ],

  /** Data builders, on an empty database. */
  scenario: async ({ backend }, provide) => {
    // A query of the previous test can still hold a lock, and cause a deadlock.
    await expect(() =>
      backend.database.query('TRUNCATE users, fairs, companies CASCADE'),
    ).toPass();
    await provide(createScenario(backend));
  },

  /** Opens a phone, signed in as `user` if given. A console error fails the test. */
  openPhone: async ({ browser, backend }, provide) => {
    const errors = [];
    await provide((user, options = {}) =>
      launchPhone({ browser, backend, errors }, user, options),
    );
    const unexpectedErrors = [...errors];
    await Promise.all(browser.contexts().map(context => context.close()));
    expect(unexpectedErrors).toEqual([]);
  },
});
