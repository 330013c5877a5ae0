import { createContext } from 'react';
import type { AuthService } from '../lib/auth/authService';
import { useRequiredContext } from './useRequiredContext';

export const AuthContext = createContext<AuthService | null>(null);

export function useAuthService(): AuthService {
  return useRequiredContext(AuthContext, 'AuthContext');
}
