import { generateEmail } from '../support/testServer.js';

function buildInvalidCode(code) {
  return code === '000000' ? '000001' : '000000';
}

/** Sends `requestCount` concurrent requests, and counts the responses by status. */
async function countStatuses(requestCount, sendRequest) {
  const responses = await Promise.all(Array.from({ length: requestCount }, sendRequest));
  const counts = {};
  for (const { status } of responses) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}

export function defineSignInTests(test, expect) {
  test('an address with other letter case and spaces reaches the same account', async ({ server, account }) => {
    const secondSession = await server.signIn(` ${account.email.toUpperCase()} `);

    expect(secondSession.accountId).toBe(account.accountId);
  });

  test('an invalid code is refused', async ({ server }) => {
    const email = generateEmail();
    const code = await server.requestCode(email);

    expect(await server.verifyCode(email, buildInvalidCode(code))).toMatchObject({
      status: 400,
      body: { code: 'invalid_code' },
    });
  });

  test('a code works once, also under concurrent requests', async ({ server }) => {
    const email = generateEmail();
    const code = await server.requestCode(email);

    expect(await countStatuses(4, () => server.verifyCode(email, code))).toEqual({ 200: 1, 400: 3 });
  });

  test.for([
    [9, 200],
    [10, 400],
  ])('after %i minutes a code gets status %i', async ([minutes, expectedStatus], { server }) => {
    const email = generateEmail();
    const code = await server.requestCode(email);

    server.advanceTime({ minutes });

    expect((await server.verifyCode(email, code)).status).toBe(expectedStatus);
  });

  test('a new code replaces the previous one', async ({ server }) => {
    const email = generateEmail();
    const codes = ['111111', '222222'];
    server.dependencies.generateSignInCode = () => codes.shift();
    await server.requestCode(email);
    await server.requestCode(email);

    expect((await server.verifyCode(email, '111111')).status).toBe(400);
  });

  test('a code admits 5 of 12 concurrent attempts', async ({ server }) => {
    const email = generateEmail();
    const invalidCode = buildInvalidCode(await server.requestCode(email));

    expect(await countStatuses(12, () => server.verifyCode(email, invalidCode))).toEqual({ 400: 5, 429: 7 });
  });

  test('after 5 failures only a new code signs in', async ({ server }) => {
    const email = generateEmail();
    const code = await server.requestCode(email);
    await countStatuses(5, () => server.verifyCode(email, buildInvalidCode(code)));

    expect((await server.verifyCode(email, code)).body.code).toBe('too_many_attempts');
    expect((await server.verifyCode(email, await server.requestCode(email))).status).toBe(200);
  });

  test('an address gets 10 of 15 concurrently requested codes', async ({ server }) => {
    const email = generateEmail();

    const counts = await countStatuses(15, () => server.request.post('/auth/request-code').send({ email }));

    expect(counts).toEqual({ 204: 10, 429: 5 });
  });

  test('an address admits 20 failures a day across codes, also under concurrent requests', async ({ server }) => {
    const email = generateEmail();
    let failureCount = 0;
    for (let codeIndex = 0; codeIndex < 8; codeIndex += 1) {
      const invalidCode = buildInvalidCode(await server.requestCode(email));
      failureCount += (await countStatuses(3, () => server.verifyCode(email, invalidCode)))[400] ?? 0;
    }

    expect(failureCount).toBe(20);
  });

  test('an IP address gets 120 of 130 concurrent requests', async ({ server }) => {
    const counts = await countStatuses(130, () =>
      server.request.post('/auth/request-code').send({ email: generateEmail() }),
    );

    expect(counts).toEqual({ 204: 120, 429: 10 });
  });

  test('a rate limit refusal has Retry-After', async ({ server }) => {
    const email = generateEmail();
    await countStatuses(10, () => server.request.post('/auth/request-code').send({ email }));

    const response = await server.request.post('/auth/request-code').send({ email });

    expect(Number(response.headers['retry-after'])).toBeGreaterThan(3000);
  });
}
