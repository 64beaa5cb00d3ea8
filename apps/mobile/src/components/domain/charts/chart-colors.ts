import { colors } from '@pouch/shared/design/tokens';

/** From the top of a plot to its baseline, so that a taller bar is also a brighter one. */
export const barFill = ['#ffffff', '#ededed', '#858585'];
export const areaFill = [`${colors.primary}38`, `${colors.primary}00`];

/** For no pouches, then for each level. Every one has a contrast of 4.5 with its text. */
const shades = [colors.raised, '#303030', '#4a4a4a', '#6e6e6e', '#a8a8a8', '#ededed'];

export const shadeColor = (level: number) => shades[level] ?? colors.raised;
export const isLightShade = (level: number) => level >= 4;
