import {createContext, useContext} from 'react';
import type {CurrentUser} from '../api/generated';

export const CurrentUserContext = createContext<CurrentUser | null>(null);

export function useCurrentUser(): CurrentUser {
  const user = useContext(CurrentUserContext);
  if (!user) {
    throw new Error('useCurrentUser was called outside CurrentUserContext');
  }
  return user;
}
