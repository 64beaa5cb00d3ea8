export const loadEngine = () => import('./skia/scene-canvas');
