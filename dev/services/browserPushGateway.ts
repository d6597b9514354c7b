import uuid from 'react-native-uuid';

import type { NotificationPermission, PushData, PushGateway } from '~/common/services/PushGateway';

import { FakePushGateway } from '../FakePushGateway';

const POLL_INTERVAL_MS = 1000;
const TOAST_DURATION_MS = 8000;

// Keys of localStorage. Set the permission to `denied` or `silenced` to see the red banner.
const PERMISSION_KEY = 'preview:notificationPermission';
const TOKEN_KEY = 'preview:pushToken';
const SEQUENCE_KEY = 'preview:pushSequence';

interface RecordedPush {
  sequence: number;
  title: string;
  body: string;
  data: PushData;
}

/** Stands in for the system's notification banner. */
function showToast({ title, body }: RecordedPush, onPress: () => void): void {
  document.querySelector('.notification')?.remove();
  const toast = document.body.appendChild(document.createElement('button'));
  toast.className = 'notification';
  toast.appendChild(document.createElement('strong')).textContent = title;
  toast.append(body);
  toast.onclick = () => {
    toast.remove();
    onPress();
  };
  setTimeout(() => toast.remove(), TOAST_DURATION_MS);
}

async function deliverPushes(gateway: FakePushGateway, apiUrl: string): Promise<void> {
  const after = localStorage.getItem(SEQUENCE_KEY) ?? 0;
  const response = await fetch(`${apiUrl}/dev/pushes?token=${gateway.token}&after=${after}`);
  const { items }: { items: RecordedPush[] } = await response.json();
  for (const push of items) {
    localStorage.setItem(SEQUENCE_KEY, String(push.sequence));
    if ((await gateway.emitMessage(push.data)) === 'normal') {
      showToast(push, () => gateway.openNotification(push.data));
    }
  }
}

/** A gateway that receives what the dev server's stand-in sender records for this browser. */
export function createBrowserPushGateway(apiUrl: string): PushGateway {
  const gateway = new FakePushGateway();
  gateway.token = localStorage.getItem(TOKEN_KEY) ?? uuid.v4();
  localStorage.setItem(TOKEN_KEY, gateway.token);
  gateway.getPermission = async () =>
    (localStorage.getItem(PERMISSION_KEY) ?? 'granted') as NotificationPermission;
  gateway.openSettings = async () => alert('On a phone, this opens the system settings.');

  async function pollPushes(): Promise<void> {
    await deliverPushes(gateway, apiUrl).catch(error => console.debug('Polling failed', error));
    setTimeout(pollPushes, POLL_INTERVAL_MS);
  }
  setTimeout(pollPushes, POLL_INTERVAL_MS);
  return gateway;
}
