/** The one line to change for the app stores' own billing. */
export { createSandboxBilling as billingFor } from '@pouch/core/billing/sandbox-billing';
