import { useEffect, useState } from 'react';
import type { AuthUser } from '../../services/AuthService';
import type { DevEnvironment } from '../DevEnvironment';

export function useSignedInUser({ services }: DevEnvironment): AuthUser | null {
  const [user, setUser] = useState<AuthUser | null>(null);
  useEffect(() => services.auth.watchUser(setUser), [services]);
  return user;
}
