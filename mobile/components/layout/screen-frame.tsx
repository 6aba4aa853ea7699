import { useFocusEffect } from 'expo-router'
import { use, useCallback } from 'react'
import { KeyboardAvoidingView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { page } from '@/lib/device/page'
import { cn } from '@/lib/theme/cn'
import { useIsWide } from '@/lib/theme/use-is-wide'
import { Box } from '../elements'
import { usePullToRefresh } from '../data/use-pull-to-refresh'
import { AddButton } from '../ui/add-button'
import { Scroller } from '../ui/scroller'
import { useIsShort } from '../ui/use-is-short'
import { BesideListContext, ChromeContext } from './chrome'
import { OfflineBanner } from './offline-banner'
import { useToastFloor } from './use-toast-floor'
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
  /** Under the header, for as long as it leaves a list some room. */
  subheader?: ReactNode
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
  subheader,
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
  const [isShort, measure] = useIsShort()
  const measureContent = useToastFloor()
  const headerScrolls = isShort && scroll
  useFocusEffect(useCallback(() => page.setTitle(title), [title]))

  const top = (
    <Box className={headerClassName}>
      {!isBesideList && <OfflineBanner />}
      <Box className={column}>
        {header}
        {(scroll || !isShort) && subheader}
      </Box>
    </Box>
  )

  return (
    <Box
      className="flex-1 bg-paper"
      style={{
        paddingBottom: bar ? 0 : insets.bottom,
        paddingLeft: isWide ? 0 : insets.left,
        paddingRight: insets.right,
      }}
    >
      {/* It pads by as much as the keyboard overlaps it, so what follows goes under the keyboard. */}
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View
          role={isBesideList ? undefined : 'main'}
          className="flex-1"
          onLayout={measure}
        >
          <Box className={headerClassName} style={{ height: insets.top }} />
          {!headerScrolls && top}
          <View className="flex-1" onLayout={measureContent}>
            {scroll ? (
              <Scroller key={scrollKey} refreshControl={refreshControl}>
                {headerScrolls && top}
                <Box className={column}>
                  <Box
                    className={cn('gap-6 px-4 pt-2', add ? 'pb-24' : 'pb-6')}
                  >
                    {children}
                  </Box>
                </Box>
              </Scroller>
            ) : (
              <Box className={cn('flex-1', column)}>{children}</Box>
            )}
            {add && !isWide && <AddButton {...add} />}
          </View>
          {footer ? (
            <Box className="border-t border-line">
              <Box className={column}>
                <Box className="gap-2 px-4 py-3">{footer}</Box>
              </Box>
            </Box>
          ) : null}
        </View>
      </KeyboardAvoidingView>
      {!isWide && !footer && status}
      {bar}
    </Box>
  )
}
