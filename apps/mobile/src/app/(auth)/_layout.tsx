import { SignedOutLayout } from '@/features/navigation/SignedOutLayout';

export default SignedOutLayout;

export const unstable_settings = { anchor: 'welcome' };
