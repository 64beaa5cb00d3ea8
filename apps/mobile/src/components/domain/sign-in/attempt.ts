import { create } from 'zustand';
import { client } from '~/lib/client';

export type Purpose = 'sign-in' | 'sign-up' | 'reset';

interface Attempt {
  /** The address as typed, which follows the person from one form to the next. */
  typed: string;
  sent?: { email: string; purpose: Purpose; googleTicket?: string };
  googleError?: string;
}

/** What the sign-in screens hand each other. It stays out of their URLs, which browsers keep. */
export const useAttempt = create<Attempt>(() => ({ typed: '' }));

// The next person on this phone starts with empty forms.
client.session.subscribe(({ status }) => {
  if (status === 'signed-out') useAttempt.setState({ typed: '' }, true);
});

export const keepTyped = (typed: string) => useAttempt.setState({ typed });
