import type { Page } from '@playwright/test';

const named = (role: 'group' | 'radio' | 'switch') => (page: Page, name: string | RegExp) =>
  page.getByRole(role, { name, exact: true });

export const group = named('group');
export const radio = named('radio');
export const toggle = named('switch');
