import { RootLayout } from '@/features/navigation/RootLayout';

export { CrashScreen as ErrorBoundary } from '@/features/navigation/CrashScreen';

export default RootLayout;
