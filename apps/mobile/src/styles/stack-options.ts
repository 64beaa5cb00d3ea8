import { colors } from '@pouch/shared/design/tokens';

/** Screens draw their own headers. */
export const stackOptions = {
  headerShown: false,
  contentStyle: { backgroundColor: colors.page },
};
