import { createAccountClient } from '../support/testServer.js';

async function getPullStatus(account) {
  return (await account.request.get('/sync/pull')).status;
}

export function defineSessionTests(test, expect) {
  test.for([
    [14, 200],
    [15, 401],
  ])('after %i minutes an access token gets status %i', async ([minutes, expectedStatus], { server, account }) => {
    server.advanceTime({ minutes });

    expect(await getPullStatus(account)).toBe(expectedStatus);
  });

  test('a refresh returns a working access token', async ({ server, account }) => {
    server.advanceTime({ minutes: 20 });

    const { body: tokens } = await server.refreshTokens(account.refreshToken);

    expect(await getPullStatus(createAccountClient(server.url, tokens))).toBe(200);
  });

  test('a refresh token stays valid until its successor is used', async ({ server, account }) => {
    await server.refreshTokens(account.refreshToken);

    const { body: tokens } = await server.refreshTokens(account.refreshToken);

    expect((await server.refreshTokens(tokens.refreshToken)).status).toBe(200);
  });

  test('reusing a superseded refresh token revokes its family', async ({ server, account }) => {
    const { body: secondTokens } = await server.refreshTokens(account.refreshToken);
    const { body: thirdTokens } = await server.refreshTokens(secondTokens.refreshToken);

    expect((await server.refreshTokens(account.refreshToken)).status).toBe(401);
    expect((await server.refreshTokens(thirdTokens.refreshToken)).status).toBe(401);
  });

  test('a refresh token expires after 90 days unused', async ({ server, account }) => {
    server.advanceTime({ days: 90 });

    expect((await server.refreshTokens(account.refreshToken)).status).toBe(401);
  });

  test('a refresh extends the session by 90 days', async ({ server, account }) => {
    server.advanceTime({ days: 89 });
    const { body: tokens } = await server.refreshTokens(account.refreshToken);
    server.advanceTime({ days: 89 });

    expect((await server.refreshTokens(tokens.refreshToken)).status).toBe(200);
  });

  test('sign-out revokes both tokens', async ({ server, account }) => {
    await server.request.post('/auth/sign-out').send({ refreshToken: account.refreshToken }).expect(204);

    expect(await getPullStatus(account)).toBe(401);
    expect((await server.refreshTokens(account.refreshToken)).status).toBe(401);
  });

  test('sign-out leaves other devices signed in', async ({ server, account }) => {
    const otherDevice = await server.signIn(account.email);

    await server.request.post('/auth/sign-out').send({ refreshToken: account.refreshToken });

    expect(await getPullStatus(otherDevice)).toBe(200);
  });
}
