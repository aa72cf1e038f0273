import { createContext, useEffect } from 'react';
import { create } from 'zustand';

const useSheetStack = create<{ sheetIds: string[] }>(() => ({ sheetIds: [] }));

export const InsideSheetContext = createContext(false);

/** Registers a mounted sheet, and returns whether a later one covers it. */
export function useSheetRegistration(sheetId: string): boolean {
  useEffect(() => {
    useSheetStack.setState(({ sheetIds }) => ({ sheetIds: [...sheetIds, sheetId] }));
    return () =>
      useSheetStack.setState(({ sheetIds }) => ({
        sheetIds: sheetIds.filter((id) => id !== sheetId),
      }));
  }, [sheetId]);
  return useSheetStack(({ sheetIds }) => sheetIds.slice(0, -1).includes(sheetId));
}

export function useHasOpenSheet(): boolean {
  return useSheetStack(({ sheetIds }) => sheetIds.length > 0);
}
