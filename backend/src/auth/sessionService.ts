import { createHash, createSecretKey, randomBytes } from 'node:crypto';
import jwt from 'jsonwebtoken';
import type { Dependencies } from '../dependencies.js';
import { HttpError } from '../http/httpError.js';
import type { Tokens } from './authSchemas.js';
import type { AuthenticatedAccount, Session } from './sessionRepository.js';

const ACCESS_TOKEN_LIFETIME_SECONDS = 15 * 60;
const REFRESH_TOKEN_LIFETIME_MS = 90 * 24 * 60 * 60 * 1000;
const JWT_ALGORITHM = 'HS256';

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
  // Given a string, the library imports the key again for each token.
  const signingKey = createSecretKey(Buffer.from(jwtSecret));

  function getRefreshTokenExpiration(): Date {
    return new Date(getCurrentTime().getTime() + REFRESH_TOKEN_LIFETIME_MS);
  }

  function getCurrentSeconds(): number {
    return Math.floor(getCurrentTime().getTime() / 1000);
  }

  function issueTokens({ id, accountId }: Session, refreshToken: string): Tokens {
    const claims = { sid: id, sub: accountId, exp: getCurrentSeconds() + ACCESS_TOKEN_LIFETIME_SECONDS };
    const accessToken = jwt.sign(claims, signingKey, { algorithm: JWT_ALGORITHM, noTimestamp: true });
    return { accessToken, refreshToken, accountId };
  }

  function decodeSessionId(accessToken: string): string {
    try {
      const options: jwt.VerifyOptions = { algorithms: [JWT_ALGORITHM], clockTimestamp: getCurrentSeconds() };
      return (jwt.verify(accessToken, signingKey, options) as { sid: string }).sid;
    } catch (cause) {
      throw new HttpError('unauthorized', 'accessToken: invalid or expired', { cause });
    }
  }

  return {
    async startSession(accountId) {
      const refreshToken = generateRefreshToken();
      const expiresAt = getRefreshTokenExpiration();
      const session = await sessions.createSession(accountId, hashToken(refreshToken), expiresAt);
      return issueTokens(session, refreshToken);
    },

    async refreshSession(refreshToken) {
      const successorToken = generateRefreshToken();
      const session = await sessions.rotateRefreshToken({
        tokenHash: hashToken(refreshToken),
        successorTokenHash: hashToken(successorToken),
        currentTime: getCurrentTime(),
        expiresAt: getRefreshTokenExpiration(),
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
      const account = await sessions.findSessionAccount(decodeSessionId(accessToken));
      if (!account) throw new HttpError('unauthorized', 'accessToken: revoked');
      return account;
    },
  };
}
