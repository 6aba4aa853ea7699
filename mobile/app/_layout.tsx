export { CrashScreen as ErrorBoundary } from '@/features/shell/dead-ends'
export { RootLayout as default } from '@/features/shell/root-layout'
