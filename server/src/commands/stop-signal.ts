/** Resolves at SIGINT or SIGTERM. Repeats are ignored, since package managers relay Ctrl-C too. */
export const stopSignal = () =>
  new Promise<void>((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
