import type { AccountService } from '@pouch/core/account';

export const services: AccountService[] = [];
