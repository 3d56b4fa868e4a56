export { RootNavigator as default } from '@/features/navigation/RootNavigator';
export { CrashScreen as ErrorBoundary } from '@/features/navigation/CrashScreen';
