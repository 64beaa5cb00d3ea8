import type { AccountService } from '@pouch/core/account';

export function shareCsv(name: string, text: string) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: 'text/csv' }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
  return Promise.resolve();
}

/** A download belongs to the user, and the app keeps no copy. */
export const exportFiles: AccountService = {};
