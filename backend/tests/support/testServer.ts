import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import supertest from 'supertest';
import { STORAGE_LIMITS } from '../../src/account/storageLimits.js';
import { createApp } from '../../src/app.js';
import { generateSignInCode } from '../../src/auth/signInService.js';
import { createLogger } from '../../src/http/logging.js';
import { RATE_LIMITS } from '../../src/http/rateLimits.js';
import { getTimestamp } from './records.js';

export function generateEmail() {
  return `${randomUUID()}@example.com`;
}

/** The authenticated routes of the server at `serverUrl`. */
export function createAccountClient(serverUrl, tokens) {
  const request = supertest.agent(serverUrl).auth(tokens.accessToken, { type: 'bearer' });
  return {
    ...tokens,
    request,
    pushRecords: async (records) => (await request.post('/sync/push').send({ records }).expect(200)).body,
    pullRecords: async (since) => (await request.get('/sync/pull').query({ since }).expect(200)).body,
    uploadPhoto: (photoId, content) => request.put(`/photos/${photoId}`).attach('file', content, 'photo.jpg'),
  };
}

/**
 * Starts the app on a loopback port, with a settable clock and a mailer that collects messages. `overrides` must
 * include `repositories` and `photoStorage`. Each server has its own secret, and therefore its own rate limit keys.
 */
export async function startTestServer(overrides) {
  const sentMessages = [];
  const logLines = [];
  let currentTimeMs = Date.parse(getTimestamp(0));

  const dependencies = {
    mailer: { sendMail: async (message) => void sentMessages.push(message) },
    logger: createLogger('info', { write: (line) => logLines.push(line) }),
    jwtSecret: randomUUID(),
    rateLimits: RATE_LIMITS,
    storageLimits: { ...STORAGE_LIMITS },
    trustedProxyCount: 0,
    corsOrigins: [],
    generateSignInCode,
    getCurrentTime: () => new Date(currentTimeMs),
    ...overrides,
  };
  const httpServer = createApp(dependencies).listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  const url = `http://127.0.0.1:${httpServer.address().port}`;
  const request = supertest(url);

  async function requestCode(email) {
    await request.post('/auth/request-code').send({ email }).expect(204);
    return sentMessages.findLast(({ to }) => to === email.trim().toLowerCase()).text.match(/\d{6}/)[0];
  }

  function verifyCode(email, code) {
    return request.post('/auth/verify').send({ email, code });
  }

  async function signIn(email = generateEmail()) {
    const { body: tokens } = await verifyCode(email, await requestCode(email)).expect(200);
    return { email, ...createAccountClient(url, tokens) };
  }

  return {
    url,
    request,
    dependencies,
    sentMessages,
    logLines,
    requestCode,
    verifyCode,
    signIn,
    refreshTokens: (refreshToken) => request.post('/auth/refresh').send({ refreshToken }),
    advanceTime({ days = 0, minutes = 0 }) {
      currentTimeMs += (days * 24 * 60 + minutes) * 60_000;
    },
    stopServer() {
      httpServer.close();
      httpServer.closeAllConnections();
    },
  };
}
