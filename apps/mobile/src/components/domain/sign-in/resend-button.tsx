import { sendCode } from '@pouch/core/sign-in/by-email';
import { useEffect, useState } from 'react';
import { Button } from '~/components/ui/button';
import { ErrorText } from '~/components/ui/error-text';
import { Text } from '~/components/ui/text';
import { showToast } from '~/components/ui/toast';
import { client } from '~/lib/client';
import { messageOf } from '~/lib/message-of';

const RESEND_SECONDS = 30;

/** Counts by the clock, since timers rest while the person is in their mail app. */
function useCountdown() {
  const [startedAt, setStartedAt] = useState(client.device.now);
  const [now, setNow] = useState(startedAt);
  const left = Math.max(0, RESEND_SECONDS - Math.max(0, Math.floor((now - startedAt) / 1000)));
  useEffect(() => {
    if (left > 0) return client.device.after(1000, () => setNow(client.device.now()));
  }, [left, now]);
  return { left, restart: () => setStartedAt(client.device.now()) };
}

/** Mount it when a code has just been sent. */
export function ResendButton({ email, onSent }: { email: string; onSent: () => void }) {
  const { left, restart } = useCountdown();
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<string>();

  async function resend() {
    setBusy(true);
    setError(undefined);
    try {
      await sendCode(client, email);
      restart();
      onSent();
      showToast('A new code is on its way.');
    } catch (failure) {
      setError(messageOf(failure));
    }
    setBusy(false);
  }

  if (left > 0) {
    return (
      <Text variant="small" tone="muted" align="center" className="py-4">
        You can ask for a new code in {left} s
      </Text>
    );
  }
  return (
    <>
      <Button variant="quiet" label="Send a new code" busy={busy} onPress={() => void resend()} />
      {error ? <ErrorText message={error} /> : null}
    </>
  );
}
