import { SignedInLayout } from '@/features/navigation/SignedInLayout';

export default SignedInLayout;

/** Puts the tabs under a screen that a link opens. */
export const unstable_settings = { anchor: '(tabs)' };
