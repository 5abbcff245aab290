import { useDeferredValue, type ReactNode } from 'react'

/** Mounts `children` in a background render, after the first frame. For content below the viewport. */
export function DeferredContent({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children
}
