import { secretSchema } from '@pouch/shared/sign-in/schemas';

/** A field of every request that signs in. */
export const withDeviceKey = {
  deviceKey: secretSchema
    .optional()
    .describe(
      'A random value that the device keeps. Once it has signed in, it has its own limits.',
    ),
};
