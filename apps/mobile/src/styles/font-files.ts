import regular from '@expo-google-fonts/geist/400Regular/Geist_400Regular.ttf';
import medium from '@expo-google-fonts/geist/500Medium/Geist_500Medium.ttf';
import semibold from '@expo-google-fonts/geist/600SemiBold/Geist_600SemiBold.ttf';
import bold from '@expo-google-fonts/geist/700Bold/Geist_700Bold.ttf';
import { fonts } from '@pouch/shared/design/tokens';

export const fontFiles = {
  [fonts.regular]: regular,
  [fonts.medium]: medium,
  [fonts.semibold]: semibold,
  [fonts.bold]: bold,
};
