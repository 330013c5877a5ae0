import { randomInt, randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { DEMO_PRACTICE_SIZE, generatePractice, type PracticeSize } from '../../dev/practice/generatePractice';
import { splitIntoBatches } from '../../mobile/lib/sync/splitIntoBatches';
import type { PullResponse, PushResponse, SyncRecord, Tokens } from '../../mobile/types/api';
import { readSignInCode } from './mailbox';
import { API_URL } from './stackAddresses';

export type ApiAccount = Awaited<ReturnType<typeof createApiAccount>>;

async function sendRequest(path: string, options: RequestInit) {
  const response = await fetch(API_URL + path, options);
  if (!response.ok) throw new Error(`${path} responded with ${response.status}: ${await response.text()}`);
  return response;
}

function postJson(path: string, body: object, headers: Record<string, string>) {
  return sendRequest(path, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
}

/** The header that a reverse proxy would add, so that each simulated phone has its own per-address rate limit. */
export function buildProxyHeaders() {
  return { 'X-Forwarded-For': `192.0.2.${randomInt(1, 255)}` };
}

export function generateEmail() {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

/** A new account, with direct API access for arranging and inspecting its data. */
export async function createApiAccount(email = generateEmail()) {
  await postJson('/auth/request-code', { email }, buildProxyHeaders());
  const verification = await postJson('/auth/verify', { email, code: readSignInCode(email) }, buildProxyHeaders());
  const { accountId, accessToken } = (await verification.json()) as Tokens;
  const headers = { Authorization: `Bearer ${accessToken}` };

  async function pushRecords(records: SyncRecord[]) {
    for (const batch of splitIntoBatches(records)) {
      const response = await postJson('/sync/push', { records: batch }, headers);
      const { rejectedRecords } = (await response.json()) as PushResponse;
      if (rejectedRecords.length > 0) throw new Error(`Records were rejected: ${JSON.stringify(rejectedRecords)}`);
    }
  }

  async function pullPage(since?: string) {
    const response = await sendRequest(since ? `/sync/pull?since=${since}` : '/sync/pull', { headers });
    return (await response.json()) as PullResponse;
  }

  async function pullRecords(since?: string): Promise<SyncRecord[]> {
    const { records, cursor, hasMore } = await pullPage(since);
    return hasMore ? [...records, ...(await pullRecords(cursor))] : records;
  }

  async function uploadPhoto(photoId: string, filePath: string) {
    const body = new FormData();
    body.append('file', new Blob([await readFile(filePath)]), 'photo.jpg');
    await sendRequest(`/photos/${photoId}`, { method: 'PUT', headers, body });
  }

  async function downloadPhoto(photoId: string) {
    const response = await sendRequest(`/photos/${photoId}`, { headers });
    return Buffer.from(await response.arrayBuffer());
  }

  async function deleteAccount() {
    await sendRequest('/account', { method: 'DELETE', headers });
  }

  async function seedPractice(currentTime: Date, size: PracticeSize = DEMO_PRACTICE_SIZE, seed = 1) {
    const practice = generatePractice({ accountId, seed, currentTime, ...size });
    await pushRecords([practice.settings, ...practice.records]);
    for (const { photoId, filePath } of practice.photoFiles) await uploadPhoto(photoId, filePath);
    return practice;
  }

  return {
    email,
    accountId,
    headers,
    pushRecords,
    pullPage,
    pullRecords,
    uploadPhoto,
    downloadPhoto,
    deleteAccount,
    seedPractice,
  };
}
