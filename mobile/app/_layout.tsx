import { CrashScreen } from '@/features/shell/dead-ends'

export { RootLayout as default } from '@/features/shell/root-layout'

export const ErrorBoundary = CrashScreen
// A screen that fails keeps its address, and the navigation around it.
export const unstable_settings = { screenErrorBoundary: CrashScreen }
