import { router } from 'expo-router'

/** Back, or to `parent` where the screen was opened by its address. */
export function goBackOr(parent: string): void {
  if (router.canGoBack()) router.back()
  else router.replace(parent)
}

/** Back, or up one level. That is `.`, because the router takes `..` to mean back. */
export function goBack(): void {
  goBackOr('.')
}
