import type { ProfileChange, ProfileWrite } from '@pouch/shared/profile/schemas';
import type { Account } from '../account';

export const saveProfile = (account: Account, body: ProfileWrite) =>
  account.adopt(account.api.PUT('/me', { body }));

export const changeProfile = (account: Account, body: ProfileChange) =>
  account.adopt(account.api.PATCH('/me', { body }));
