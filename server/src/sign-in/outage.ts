/** What may be logged of a failed call to the mail server or Google: messages can hold an address. */
export const describeOutage = (error: unknown) =>
  error instanceof Error
    ? { kind: error.name, reason: 'code' in error ? error.code : undefined }
    : { kind: typeof error };
