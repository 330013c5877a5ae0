import { createHash, randomBytes, subtle } from 'node:crypto';
import { jwtVerify, SignJWT } from 'jose';
import type { Dependencies } from '../dependencies.js';
import { HttpError } from '../http/httpError.js';
import type { Tokens } from './authSchemas.js';
import type { AuthenticatedAccount, Session } from './sessionRepository.js';

const ACCESS_TOKEN_LIFETIME_MS = 15 * 60 * 1000;
const REFRESH_TOKEN_LIFETIME_MS = 90 * 24 * 60 * 60 * 1000;
const JWT_ALGORITHM = 'HS256';
const HMAC_ALGORITHM = { name: 'HMAC', hash: 'SHA-256' };

export interface SessionService {
  startSession(accountId: string): Promise<Tokens>;
  refreshSession(refreshToken: string): Promise<Tokens>;
  revokeSession(refreshToken: string): Promise<void>;
  /** Throws a 401 error for an invalid, expired or revoked token. */
  verifyAccessToken(accessToken: string): Promise<AuthenticatedAccount>;
}

function generateRefreshToken(): string {
  return randomBytes(32).toString('base64url');
}

function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

export function createSessionService({ repositories, jwtSecret, getCurrentTime }: Dependencies): SessionService {
  const { sessions } = repositories;
  // Given any other key type, jose imports the key again for each token.
  const signingKey = subtle.importKey('raw', Buffer.from(jwtSecret), HMAC_ALGORITHM, false, ['sign', 'verify']);

  function getExpirationTime(lifetimeMs: number): Date {
    return new Date(getCurrentTime().getTime() + lifetimeMs);
  }

  async function issueTokens(session: Session, refreshToken: string): Promise<Tokens> {
    const accessToken = await new SignJWT({ sid: session.id })
      .setProtectedHeader({ alg: JWT_ALGORITHM })
      .setSubject(session.accountId)
      .setExpirationTime(getExpirationTime(ACCESS_TOKEN_LIFETIME_MS))
      .sign(await signingKey);
    return { accessToken, refreshToken, accountId: session.accountId };
  }

  async function decodeSessionId(accessToken: string): Promise<string> {
    try {
      const options = { algorithms: [JWT_ALGORITHM], currentDate: getCurrentTime() };
      const { payload } = await jwtVerify<{ sid: string }>(accessToken, await signingKey, options);
      return payload.sid;
    } catch (cause) {
      throw new HttpError('unauthorized', 'accessToken: invalid or expired', { cause });
    }
  }

  return {
    async startSession(accountId) {
      const refreshToken = generateRefreshToken();
      const expiresAt = getExpirationTime(REFRESH_TOKEN_LIFETIME_MS);
      const session = await sessions.createSession(accountId, hashToken(refreshToken), expiresAt);
      return issueTokens(session, refreshToken);
    },

    async refreshSession(refreshToken) {
      const successorToken = generateRefreshToken();
      const session = await sessions.rotateRefreshToken({
        tokenHash: hashToken(refreshToken),
        successorTokenHash: hashToken(successorToken),
        currentTime: getCurrentTime(),
        expiresAt: getExpirationTime(REFRESH_TOKEN_LIFETIME_MS),
      });
      if (session) return issueTokens(session, successorToken);

      // Reuse of a superseded token means that it was copied, so its whole family is revoked.
      await sessions.deleteSession(hashToken(refreshToken));
      throw new HttpError('unauthorized', 'refreshToken: invalid, expired or revoked');
    },

    async revokeSession(refreshToken) {
      await sessions.deleteSession(hashToken(refreshToken));
    },

    async verifyAccessToken(accessToken) {
      const account = await sessions.findSessionAccount(await decodeSessionId(accessToken));
      if (!account) throw new HttpError('unauthorized', 'accessToken: revoked');
      return account;
    },
  };
}
