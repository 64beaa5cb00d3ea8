import type { AccountService } from '@pouch/core/account';

// A closed tab runs nothing.
export function defineBackgroundSync() {}

export const backgroundSync: AccountService = {};
