import '@/lib/theme/global.css'
import { QueryClientProvider, focusManager } from '@tanstack/react-query'
import { DefaultTheme, Slot, ThemeProvider } from 'expo-router'
import { StatusBar } from 'expo-status-bar'
import { useEffect } from 'react'
import { AppState, View } from 'react-native'
import { FeedbackHost } from '@/components/ui/feedback-host'
import { page } from '@/lib/device/page'
import { LanguageProvider } from '@/lib/i18n/language'
import { watchNetwork } from '@/lib/session/connection'
import { createQueryClient } from '@/lib/session/query-cache'
import { colors } from '@/lib/theme/tokens'
import { useTypeface } from '@/lib/theme/use-typeface'
import type { ReactNode } from 'react'

const signedOutQueries = createQueryClient()
const theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.paper },
}

focusManager.setEventListener((setFocused) => {
  const subscription = AppState.addEventListener('change', (state) =>
    setFocused(state === 'active'),
  )
  return () => subscription.remove()
})

export function RootLayout(): ReactNode {
  useEffect(watchNetwork, [])
  useEffect(() => page.keepForOffline(), [])
  if (!useTypeface()) return null
  return (
    <ThemeProvider value={theme}>
      <QueryClientProvider client={signedOutQueries}>
        <StatusBar style="dark" />
        <View className="flex-1 bg-paper">
          <LanguageProvider>
            <Slot />
            <FeedbackHost />
          </LanguageProvider>
        </View>
      </QueryClientProvider>
    </ThemeProvider>
  )
}
