import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { create } from 'zustand';

const useBottomBars = create<{ bars: { height: number }[] }>(() => ({ bars: [] }));

/** Keeps toasts above a bottom bar of `height` for as long as the caller's screen is in front. */
export function useBottomBarRegistration(height: number): void {
  useFocusEffect(
    useCallback(() => {
      const bar = { height };
      useBottomBars.setState(({ bars }) => ({ bars: [...bars, bar] }));
      return () =>
        useBottomBars.setState(({ bars }) => ({ bars: bars.filter((other) => other !== bar) }));
    }, [height]),
  );
}

/** Returns the height of the front screen's tab bar or footer, or 0 when it has neither. */
export function useBottomBarHeight(): number {
  return useBottomBars(({ bars }) => Math.max(0, ...bars.map(({ height }) => height)));
}
