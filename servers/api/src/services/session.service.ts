import { createHash } from 'node:crypto';
import { findSession } from '../db/repositories/session.repository';
import type { AppDependencies } from '../types/dependency.types';
import { ApiError } from '../utils/api-error';

export interface AuthenticatedUser {
  id: string;
  isPremium: boolean;
}

export function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}

export async function authenticateToken(
  { database, clock }: AppDependencies,
  token: string,
): Promise<AuthenticatedUser> {
  const session = await findSession(database, hashToken(token));
  if (!session) {
    throw new ApiError(
      401,
      'invalid_token',
      'The bearer token is unknown or revoked',
    );
  }
  const { userId, currentPeriodEnd } = session;
  return {
    id: userId,
    isPremium:
      currentPeriodEnd !== null && currentPeriodEnd > clock.getCurrentTime(),
  };
}
