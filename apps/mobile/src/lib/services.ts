import type { AccountService } from '@pouch/core/account';
import { milestoneMessages } from '@pouch/core/push/milestone-messages';
import { realtimeService } from '@pouch/core/realtime/service';
import { focusManager } from '@tanstack/react-query';
import { quickLog } from '~/widgets/quick-log';
import { backgroundSync } from './background-sync';
import { exportFiles } from './export-files';
import { notifications, push } from './push';

export const services: AccountService[] = [
  quickLog,
  backgroundSync,
  exportFiles,
  notifications.service,
  realtimeService({ WebSocket, notify: push.fire }),
  milestoneMessages(push.fire, () => focusManager.isFocused()),
];
