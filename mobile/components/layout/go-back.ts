import { router } from 'expo-router'

/** Back, or up one level where the screen was opened by its address. */
export function goBack(): void {
  if (router.canGoBack()) router.back()
  else router.replace('..', { relativeToDirectory: true })
}
