import { createContext, useContext, useEffect } from 'react';

/** While `mayClose` is set, a sheet closes only once that has said yes. */
export type CloseGuard = { mayClose?: () => Promise<boolean> };

export const CloseGuardContext = createContext<(guard: CloseGuard) => void>(() => {});

/** For the content of a sheet. */
export function useCloseGuard(mayClose: CloseGuard['mayClose']) {
  const setGuard = useContext(CloseGuardContext);
  useEffect(() => {
    if (!mayClose) return;
    setGuard({ mayClose });
    return () => setGuard({});
  }, [mayClose, setGuard]);
}
