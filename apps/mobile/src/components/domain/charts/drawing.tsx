import { useEffect } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';
import { useOnline } from '~/hooks/use-online';
import { loadEngine } from './load-engine';
import type { Scene } from './scene';

type Engine = Awaited<ReturnType<typeof loadEngine>>;

/** Loaded by the first chart that mounts, so that Home never waits for it. */
export const useEngine = create<{ engine?: Engine; failed: boolean }>(() => ({ failed: false }));

/** Fills its parent. Words are laid over it as ordinary text, in the phone's own scripts and sizes. */
export function Drawing({ scene }: { scene: Scene }) {
  const { engine } = useEngine();
  const online = useOnline();

  useEffect(() => {
    if (engine) return;
    loadEngine().then(
      (loaded) => useEngine.setState({ engine: loaded, failed: false }),
      () => useEngine.setState({ failed: true }),
    );
  }, [engine, online]);

  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      {engine && <engine.SceneCanvas scene={scene} />}
    </View>
  );
}
