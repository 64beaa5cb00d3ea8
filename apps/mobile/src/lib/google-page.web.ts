import { GOOGLE_RETURN_PATH } from '@pouch/shared/sign-in/schemas';

export const returnAddress = () => location.origin + GOOGLE_RETURN_PATH;

/** The whole page goes: the opener policy would cut a popup off, and browsers block late ones. */
export const openGooglePage = (url: string) => Promise.resolve(location.assign(url));
