import { timelineWidget } from '@pouch/core/widget/timeline-widget';
import { focusManager } from '@tanstack/react-query';
import { createWidget } from 'expo-widgets';
import { iosLayout } from './ios-layout';
import { type PlatformWidget, WIDGET_NAME } from './platform-widget';

export const quickLog: PlatformWidget = timelineWidget(createWidget(WIDGET_NAME, iosLayout), () =>
  focusManager.isFocused(),
);
