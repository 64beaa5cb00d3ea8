import type { Locator, Page } from '@playwright/test';

const named =
  (role: Parameters<Page['getByRole']>[0]) => (within: Page | Locator, name: string | RegExp) =>
    within.getByRole(role, { name, exact: true });

export const button = named('button');
export const group = named('group');
export const radio = named('radio');
export const toggle = named('switch');
