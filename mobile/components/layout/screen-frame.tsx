import { useFocusEffect } from 'expo-router'
import { use, useCallback } from 'react'
import { KeyboardAvoidingView, ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { page } from '@/lib/device/page'
import { cn } from '@/lib/theme/cn'
import { useIsWide } from '@/lib/theme/use-is-wide'
import { usePullToRefresh } from '../data/use-pull-to-refresh'
import { AddButton } from '../ui/add-button'
import { BesideListContext, ChromeContext } from './chrome'
import { OfflineBanner } from './offline-banner'
import type { ReactNode } from 'react'
import type { AddAction } from '../ui/add-button'

const widths = {
  narrow: 'max-w-[720px]',
  regular: 'max-w-[1040px]',
  full: '',
}

export interface ScreenProps {
  title: string
  subtitle?: string | null
  /** Icon buttons or small buttons at the header's end. */
  actions?: ReactNode
  add?: AddAction
  /** Pinned under the content. */
  footer?: ReactNode
  /** False for content that scrolls and pads itself, such as a `PagedList`. */
  scroll?: boolean
  /** How far the content may stretch at a desk. */
  width?: keyof typeof widths
  children?: ReactNode
}

interface FrameProps extends ScreenProps {
  header: ReactNode
  /** The header's ground, which runs under the status bar. */
  headerClassName?: string
  /** Takes the bottom safe area over. */
  bar?: ReactNode
  /** A change scrolls back to the top. */
  scrollKey?: number
}

/** What all screens share: safe areas, keyboard, offline banner, scrolling and footer. */
export function ScreenFrame({
  title,
  header,
  headerClassName,
  add,
  footer,
  bar,
  scroll = true,
  scrollKey,
  width = 'regular',
  children,
}: FrameProps): ReactNode {
  const insets = useSafeAreaInsets()
  const isWide = useIsWide()
  const isBesideList = use(BesideListContext)
  const { status } = use(ChromeContext)
  const refreshControl = usePullToRefresh()
  const column = cn('w-full self-center', widths[width], isWide && 'px-2')
  useFocusEffect(useCallback(() => page.setTitle(title), [title]))

  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <View
        className="flex-1 bg-paper"
        style={{
          paddingBottom: bar ? 0 : insets.bottom,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        }}
      >
        <View role={isBesideList ? undefined : 'main'} className="flex-1">
          <View className={headerClassName} style={{ paddingTop: insets.top }}>
            {!isBesideList && <OfflineBanner />}
            <View className={column}>{header}</View>
          </View>
          <View className="flex-1">
            {scroll ? (
              <ScrollView
                key={scrollKey}
                tabIndex={0}
                keyboardShouldPersistTaps="handled"
                refreshControl={refreshControl}
                className="web:outline-none"
              >
                <View className={column}>
                  <View
                    className={cn('gap-6 px-4 pt-2', add ? 'pb-24' : 'pb-6')}
                  >
                    {children}
                  </View>
                </View>
              </ScrollView>
            ) : (
              <View className={cn('flex-1', column)}>{children}</View>
            )}
            {add && !isWide && <AddButton {...add} />}
          </View>
          {footer ? (
            <View className="border-t border-line">
              <View className={column}>
                <View className="gap-2 px-4 py-3">{footer}</View>
              </View>
            </View>
          ) : null}
        </View>
        {!isWide && !footer && status}
        {bar}
      </View>
    </KeyboardAvoidingView>
  )
}
