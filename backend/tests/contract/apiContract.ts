import { startTestServer } from '../support/testServer.js';
import { defineAccountTests } from './accountContract.js';
import { defineLimitTests } from './limitContract.js';
import { definePhotoTests } from './photoContract.js';
import { defineSessionTests } from './sessionContract.js';
import { defineSignInTests } from './signInContract.js';
import { defineSyncTests } from './syncContract.js';
import { defineValidationTests } from './validationContract.js';

/**
 * The behaviour that the API has on any storage. `getStorage` returns `{ repositories, photoStorage }`. The caller
 * passes its own `vitest` module, because another package runs this suite with its own installation.
 */
export function defineApiContract(vitest, getStorage) {
  const { describe, expect } = vitest;
  const test = vitest.test.extend({
    async server({ onTestFinished }, provideFixture) {
      const server = await startTestServer(getStorage());
      onTestFinished(server.stopServer);
      await provideFixture(server);
    },
    async account({ server }, provideFixture) {
      await provideFixture(await server.signIn());
    },
  });

  describe('sign-in', () => defineSignInTests(test, expect));
  describe('sessions', () => defineSessionTests(test, expect));
  describe('sync', () => defineSyncTests(test, expect));
  describe('validation', () => defineValidationTests(test, expect));
  describe('photos', () => definePhotoTests(test, expect));
  describe('limits', () => defineLimitTests(test, expect));
  describe('accounts', () => defineAccountTests(test, expect));
}
