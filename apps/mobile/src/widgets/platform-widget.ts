import type { AccountService } from '@pouch/core/account';
import type { Client } from '@pouch/core/client';

/** As in app.config.ts. */
export const WIDGET_NAME = 'QuickLog';

export interface PlatformWidget extends AccountService {
  /** Lets the system run the app's code for the widget while no screen is open. */
  listen?: (client: Client) => void;
}
