import { buildRecord, getTimestamp } from '../support/records.js';

const INVALID_RECORDS = [
  ['an empty name', 'name', buildRecord('client', { name: '' })],
  ['a 101-character name', 'name', buildRecord('client', { name: 'a'.repeat(101) })],
  ['a NUL character', 'notes', buildRecord('client', { notes: 'a\0b' })],
  ['a lone surrogate', 'notes', buildRecord('client', { notes: '\ud83d' })],
  [
    'a NUL character in a key',
    'fieldUpdatedAt',
    buildRecord('client', { fieldUpdatedAt: { 'allergies:\0': getTimestamp(0) } }),
  ],
  ['year 0000', 'createdAt', buildRecord('client', { createdAt: '0000-01-01T00:00:00.000Z' })],
  ['30 February', 'updatedAt', buildRecord('client', { updatedAt: '2027-02-30T00:00:00.000Z' })],
  ['a number as a timestamp', 'updatedAt', buildRecord('client', { updatedAt: 1e20 })],
  ['a malformed id', 'id', buildRecord('client', { id: '42' })],
  ['three decimal places', 'price', buildRecord('procedure', { price: 1.005 })],
  ['an amount of 10,000,000,000', 'amount', buildRecord('transaction', { amount: 1e10 })],
  ['an amount of 0', 'amount', buildRecord('transaction', { amount: 0 })],
  ['an unknown type', 'recordType', buildRecord('invoice')],
  ['no object', 'record', null],
];

const MALFORMED_REQUESTS = [
  ['post', '/auth/request-code', 'email', { email: 'not an address' }],
  ['post', '/auth/request-code', 'body', undefined],
  ['post', '/auth/verify', 'code', { email: 'owner@example.com', code: 123456 }],
  ['post', '/auth/refresh', 'refreshToken', {}],
  ['post', '/auth/sign-out', 'refreshToken', { refreshToken: [] }],
  ['post', '/sync/push', 'records', { records: 'all' }],
  ['post', '/sync/push', 'records', { records: Array(1001).fill(null) }],
  ['get', '/sync/pull?since=yesterday', 'since', undefined],
  ['get', '/sync/pull?since=0000-01-01T00:00:00Z', 'since', undefined],
  ['get', '/photos/42', 'id', undefined],
  ['get', '/photos/%E0', 'path', undefined],
  ['get', `/photos/${buildRecord('photo').id}?size=huge`, 'size', undefined],
  ['put', `/photos/${buildRecord('photo').id}`, 'file', {}],
];

export function defineValidationTests(test, expect) {
  test.for(INVALID_RECORDS)(
    'a record with %s is rejected alone, naming %s',
    async ([, fieldName, invalidRecord], { account }) => {
      const validRecord = buildRecord('client');

      const { rejectedRecords } = await account.pushRecords([validRecord, invalidRecord]);

      expect(rejectedRecords).toEqual([{ index: 1, message: expect.stringMatching(`^${fieldName}[.:]`) }]);
      expect((await account.pullRecords()).records).toMatchObject([validRecord]);
    },
  );

  test('a repeated id in another letter case is rejected alone', async ({ account }) => {
    const client = buildRecord('client');

    const response = await account.pushRecords([client, { ...client, id: client.id.toUpperCase() }]);

    expect(response).toMatchObject({ records: [client], rejectedRecords: [{ index: 1 }] });
  });

  test.for(MALFORMED_REQUESTS)(
    'a malformed %s %s gets a 400 that names %s',
    async ([method, path, fieldName, body], { account }) => {
      const response = await account.request[method](path).send(body);

      expect(response.status).toBe(400);
      expect(response.body).toEqual({ code: 'invalid_request', message: expect.stringMatching(`^${fieldName}:`) });
    },
  );

  test('a body that is not JSON gets a 400', async ({ account }) => {
    const response = await account.request.post('/sync/push').type('json').send('{"records":');

    expect(response).toMatchObject({ status: 400, body: { message: 'body: must be a JSON object' } });
  });

  test('a truncated multipart body gets a 400', async ({ account }) => {
    const response = await account.request
      .put(`/photos/${buildRecord('photo').id}`)
      .type('multipart/form-data; boundary=x')
      .send('--x\r\n');

    expect(response.status).toBe(400);
  });

  test('a push above 5 MB gets a 413', async ({ account }) => {
    const response = await account.request.post('/sync/push').send({ records: ['a'.repeat(5 * 1024 * 1024)] });

    expect(response).toMatchObject({ status: 413, body: { code: 'payload_too_large' } });
  });

  test('an unknown route gets a JSON 404', async ({ server }) => {
    expect(await server.request.get('/unknown')).toMatchObject({ status: 404, body: { code: 'not_found' } });
  });

  test('the health check needs no token', async ({ server }) => {
    expect((await server.request.get('/health')).status).toBe(204);
  });
}
