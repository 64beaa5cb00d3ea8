import { useEffect } from 'react';
import { create } from 'zustand';
import { Sheet } from '~/components/ui/sheet';
import { EntryForm } from './entry-form';
import type { EntrySubject } from './use-entry-form';

const useSubject = create<{ subject?: EntrySubject }>(() => ({}));

/** With an entry it edits. Otherwise it logs a pouch, on the given day or now. */
export const openEntrySheet = (subject: EntrySubject = {}) => useSubject.setState({ subject });

const close = () => useSubject.setState({ subject: undefined });

/** One for the whole app, so that the sheet outlives a row that a list recycles. */
export function EntrySheetHost() {
  const { subject } = useSubject();
  useEffect(() => close, []);
  if (!subject) return null;
  return (
    <Sheet open title={subject.entry ? 'Edit entry' : 'Log a pouch'} onClose={close}>
      <EntryForm subject={subject} onDone={close} />
    </Sheet>
  );
}
