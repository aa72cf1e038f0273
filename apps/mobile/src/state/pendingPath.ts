import { create } from 'zustand';

const usePendingPathStore = create<{ path: string | null }>(() => ({ path: null }));

/** Sets the route that the signed-in navigator opens as soon as it is mounted. */
export function setPendingPath(path: string | null): void {
  usePendingPathStore.setState({ path });
}

export function usePendingPath(): string | null {
  return usePendingPathStore((state) => state.path);
}
