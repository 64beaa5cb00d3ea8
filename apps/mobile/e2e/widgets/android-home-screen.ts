import { loadWidgetCode, nodesOf, requireFromApp } from './phone-code';

const PLACED = { widgetName: 'QuickLog', widgetId: 1, width: 160, height: 160 };

/** The real widget and library, over a copy of how the library's Java starts a headless task. */
export async function androidHomeScreen(phone) {
  let picture, task, lastEvent;

  const service = await loadWidgetCode('android', {
    'react-native': {
      Platform: { OS: 'android' },
      StyleSheet: { create: (styles) => styles },
      AppRegistry: { registerHeadlessTask: (_name, provide) => (task = provide()) },
      NativeModules: {
        AndroidWidget: {
          getWidgetInfo: async (name) => (name === PLACED.widgetName ? [PLACED] : []),
          drawWidgetById: ({ light }) => (picture = light),
        },
      },
    },
    'react-native-css-interop/jsx-runtime': requireFromApp('react/jsx-runtime'),
    'expo-localization': {
      getLocales: () => [{ languageTag: 'en-US' }],
      getCalendars: () => [{}],
    },
  });

  /** Each event gets a new process with no screen, which ends with its task. */
  async function send(event) {
    lastEvent = event;
    const client = phone.newClient();
    service.listen(client);
    await task({ ...PLACED, ...event });
    client.stop();
  }

  return {
    service,
    texts: () => (picture ? nodesOf(picture).flatMap(({ props }) => props.text ?? []) : []),
    stored: () => JSON.stringify(picture),
    tap() {
      const { props } = nodesOf(picture).find(({ props }) => props.clickAction === 'LOG');
      return send({
        widgetAction: 'WIDGET_CLICK',
        clickAction: props.clickAction,
        clickActionData: JSON.stringify(props.clickActionData),
      });
    },
    midnightAlarm: () => send({ widgetAction: 'WIDGET_UPDATE' }),
    /** As WorkManager does when a process dies before its task has ended. */
    repeatLastEvent: () => send(lastEvent),
  };
}
