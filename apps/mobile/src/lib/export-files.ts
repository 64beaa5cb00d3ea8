import type { AccountService } from '@pouch/core/account';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const folder = () => new Directory(Paths.cache, 'exports');

function removeExports() {
  if (folder().exists) folder().delete();
}

/** The file stays until the next export or sign-out, since the app that gets it may read it later. */
export async function shareCsv(name: string, text: string) {
  removeExports();
  const file = new File(folder(), name);
  file.create({ intermediates: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
}

export const exportFiles: AccountService = { clear: removeExports };
