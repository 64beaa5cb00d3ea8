/** Escape stands in for Android's back button. */
export function onBack(handle: () => void): () => void {
  const listener = (event: KeyboardEvent) => {
    if (event.key === 'Escape') handle();
  };
  // In the capture phase, because text inputs stop key events from bubbling.
  document.addEventListener('keydown', listener, true);
  return () => document.removeEventListener('keydown', listener, true);
}
