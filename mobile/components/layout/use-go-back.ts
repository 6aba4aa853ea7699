import { router, usePathname } from 'expo-router'

/** Back, or up one level where the screen was opened by its address. */
export function useGoBack(): () => void {
  const path = usePathname()
  return () => {
    if (router.canGoBack()) router.back()
    else router.replace(path.slice(0, path.lastIndexOf('/')) || '/')
  }
}
