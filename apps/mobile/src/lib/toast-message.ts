import type { Notify } from '@pouch/core/push/push';
import { showToast } from '~/components/ui/toast';

export const toastMessage: Notify = ({ title, body }) => showToast(`${title}: ${body}`);
