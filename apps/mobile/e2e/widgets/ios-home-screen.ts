import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { createContext, runInContext } from 'node:vm';
import { APP_ROOT, loadWidgetCode, nodesOf, requireFromApp } from './phone-code';

let runtime;

/** The script that the widget's process runs, built as Xcode builds it. */
function buildRuntime() {
  const library = dirname(requireFromApp.resolve('expo-widgets/package.json'));
  execFileSync(process.execPath, [join(library, 'scripts/build-bundle.mjs'), APP_ROOT], {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  return readFileSync(join(library, 'bundle/build/ExpoWidgets.bundle'), 'utf8');
}

/** UserDefaults ends the process when given null. */
const asPropertyList = (value) =>
  JSON.parse(
    JSON.stringify(value, (key, item) => {
      if (item === null || item === undefined) throw new Error(`${key} is not a property list.`);
      return item;
    }),
  );

const USE_PHONE_CLOCK = `
  Date.now = phone.now;
  const Format = Intl.DateTimeFormat;
  Intl.DateTimeFormat = function (locale, options) {
    return new Format(locale, { ...options, timeZone: options.timeZone ?? phone.timezone });
  };`;

/** The real widget and runtime, over a copy of what expo-widgets' Swift does with the timeline. */
export async function iosHomeScreen(phone) {
  runtime ??= buildRuntime();
  const shared = { layout: '', timeline: [] };

  class Widget {
    constructor(_name, layout) {
      shared.layout = layout;
    }
    updateTimeline(entries) {
      shared.timeline = asPropertyList(entries);
    }
    getTimeline = () => structuredClone(shared.timeline);
  }

  const service = await loadWidgetCode('ios', {
    expo: { requireNativeModule: () => ({ Widget }) },
    '@expo/ui/swift-ui': {},
    '@expo/ui/swift-ui/modifiers': {},
    'react-native-css-interop/jsx-runtime': {},
    '@tanstack/react-query': { focusManager: { isFocused: () => phone.isAppOpen } },
  });

  /** Each call gets a new process, and the entry whose time has come. */
  function run(name, target) {
    const entry = shared.timeline.findLast(({ timestamp }) => timestamp <= phone.now());
    const showing = entry ?? shared.timeline[0];
    const context = createContext({ phone });
    runInContext(`${USE_PHONE_CLOCK}\n${runtime}`, context);
    context.__expoWidgetLayout = runInContext(`(${shared.layout})`, context);
    const environment = { timestamp: showing.timestamp, target };
    return { showing, result: context[name](structuredClone(showing.props), environment) };
  }

  const nodes = () => nodesOf(run('__expoWidgetRender').result);

  return {
    service,
    texts: () => nodes().flatMap(({ props }) => props.text ?? []),
    stored: () => JSON.stringify(shared),
    tap() {
      const button = nodes().find(({ type }) => type === 'Button');
      const { showing, result } = run('__expoWidgetHandlePress', button.props.target);
      Object.assign(showing.props, asPropertyList(result));
    },
  };
}
