import { answerWidget, drawnWidget } from '@pouch/core/widget/drawn-widget';
import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';
import { androidLayout } from './android-layout';
import { type PlatformWidget, WIDGET_NAME } from './platform-widget';

export const quickLog: PlatformWidget = {
  ...drawnWidget((nextFace) =>
    requestWidgetUpdate({ widgetName: WIDGET_NAME, renderWidget: () => androidLayout(nextFace()) }),
  ),
  listen: (client) =>
    registerWidgetTaskHandler(({ clickActionData, renderWidget }) =>
      answerWidget(client, clickActionData, (face) => renderWidget(androidLayout(face))),
    ),
};
