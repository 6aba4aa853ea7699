import { router } from 'expo-router'
import { View } from 'react-native'
import { EmptyState } from '@/components/data'
import { Button, Heading } from '@/components/ui'
import { page } from '@/lib/device/page'
import { useCommonText } from '@/lib/i18n'
import { useShellText } from './shell-text'
import type { ErrorBoundaryProps } from 'expo-router'
import type { ReactNode } from 'react'

const centred = 'flex-1 items-center justify-center gap-4 bg-paper p-4'

export function NotFoundScreen(): ReactNode {
  const t = useShellText()
  return (
    <View role="main" className={centred}>
      <Heading level={1} variant="heading">
        {t('notFound')}
      </Heading>
      <EmptyState
        message={t('notFoundHint')}
        action={{ label: t('goHome'), onPress: () => router.replace('/') }}
      />
    </View>
  )
}

/** A browser loads the page again, because React remembers a script that failed to arrive. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const t = useShellText()
  const common = useCommonText()
  return (
    <View role="alert" className={centred}>
      <EmptyState
        icon="alert-circle-outline"
        message={t('crashed')}
        action={{ label: common('retry'), onPress: page.reload ?? retry }}
      />
      <Button
        variant="ghost"
        label={t('goHome')}
        onPress={() => router.replace('/')}
      />
    </View>
  )
}
