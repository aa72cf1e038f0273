import { create } from 'zustand';

/** The measured height of the floating tab bar, with the session bar and the safe area. */
export const useTabBarLayout = create(() => ({ height: 0 }));
