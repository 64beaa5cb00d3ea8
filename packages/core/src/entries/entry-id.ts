import { customRandom } from 'nanoid';
import type { Device } from '../device';

/** A version 4 UUID from nanoid's random digits. */
export function newEntryId(randomBytes: Device['randomBytes']): string {
  const hex = customRandom('0123456789abcdef', 30, randomBytes)();
  const variant = customRandom('89ab', 1, randomBytes)();
  return hex.replace(/(.{8})(.{4})(.{3})(.{3})(.{12})/, `$1-$2-4$3-${variant}$4-$5`);
}
