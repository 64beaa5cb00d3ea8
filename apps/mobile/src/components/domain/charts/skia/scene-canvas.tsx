import { Canvas, RoundedRect } from '@shopify/react-native-skia';
import { StyleSheet } from 'react-native';
import type { Scene } from '../scene';
import { BarShapes } from './bar-shapes';
import { LineShapes } from './line-shapes';

function SceneShapes({ scene }: { scene: Scene }) {
  if (scene.kind === 'bars') return <BarShapes {...scene} />;
  if (scene.kind === 'line') return <LineShapes {...scene} />;
  return scene.cells.map((cell, index) => <RoundedRect key={index} {...cell} r={scene.radius} />);
}

export function SceneCanvas({ scene }: { scene: Scene }) {
  return (
    <Canvas style={StyleSheet.absoluteFill}>
      <SceneShapes scene={scene} />
    </Canvas>
  );
}
