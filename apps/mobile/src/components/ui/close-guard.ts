import { createContext, useContext, useLayoutEffect } from 'react';
import { createStore } from 'zustand';

type MayClose = () => Promise<boolean>;

/**
 * While `mayClose` is set, a sheet closes only once that has said yes. It is a store, because
 * props reach a sheet's portal some renders late, and a close can come right after a key.
 */
export const createCloseGuard = () => createStore<{ mayClose?: MayClose }>(() => ({}));

export const CloseGuardContext = createContext(createCloseGuard());

/** For the content of a sheet. */
export function useCloseGuard(mayClose: MayClose | undefined) {
  const guard = useContext(CloseGuardContext);
  useLayoutEffect(() => {
    guard.setState({ mayClose });
    return () => guard.setState({ mayClose: undefined });
  }, [guard, mayClose]);
}
