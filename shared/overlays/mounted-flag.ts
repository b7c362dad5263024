import { useEffect } from "react";

interface MountedFlag {
  /** Holds the flag for as long as the calling component is mounted with `isActive`. */
  readonly useHold: (isActive: boolean) => void;
  readonly isHeld: () => boolean;
}

/** Returns a flag that any number of components can hold and code outside React can read. */
export function createMountedFlag(): MountedFlag {
  const holders = new Set<symbol>();

  function useHold(isActive: boolean): void {
    useEffect(() => {
      const holder = Symbol();
      if (isActive) {
        holders.add(holder);
      }
      return () => void holders.delete(holder);
    }, [isActive]);
  }

  return { useHold, isHeld: () => holders.size > 0 };
}
