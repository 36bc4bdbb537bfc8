export { AppShell as default } from '@/components/shell/AppShell'
export { CrashScreen as ErrorBoundary } from '@/components/shell/FailureScreen'

// A screen that is opened by a link or a reload still has the Library behind it.
export const unstable_settings = { anchor: 'index' }
