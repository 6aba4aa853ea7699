import { useRoute } from 'expo-router'
import { use } from 'react'
import { useCommonText } from '@/lib/i18n'
import { cn } from '@/lib/theme/cn'
import { isTextLarge } from '@/lib/theme/large-text'
import { useIsWide } from '@/lib/theme/use-is-wide'
import { Box } from '../elements'
import { AddButton } from '../ui/add-button'
import { IconButton } from '../ui/button'
import { Heading, Text } from '../ui/text'
import { BesideListContext, ChromeContext } from './chrome'
import { ScreenFrame } from './screen-frame'
import { TabBar } from './tab-bar'
import { goBack } from './go-back'
import type { ReactNode } from 'react'
import type { ScreenProps } from './screen-frame'

/** About what two lines of a phone's heading hold. */
const LONG_TITLE = 40

interface HeaderProps extends Pick<
  ScreenProps,
  'title' | 'subtitle' | 'actions' | 'add'
> {
  large?: boolean
  /** Sets the title small on a phone, as a long one always is. */
  dense?: boolean
  inverse?: boolean
  onBack?: () => void
  /** Drawn in place of the title and subtitle. */
  heading?: ReactNode
}

export function ScreenHeader({
  title,
  subtitle,
  actions,
  add,
  large,
  dense = title.length > LONG_TITLE,
  inverse,
  onBack,
  heading,
}: HeaderProps): ReactNode {
  const t = useCommonText()
  const isWide = useIsWide()
  const tone = inverse ? 'inverse' : 'ink'
  return (
    <Box
      className={cn(
        'flex-row items-center gap-1 py-2',
        isWide ? 'min-h-[72px] pr-4' : 'min-h-16 pr-2',
        onBack ? 'pl-1' : 'pl-4',
        // The actions go under a title that they would crush.
        isTextLarge() && 'flex-wrap justify-end',
      )}
    >
      {onBack && (
        <IconButton
          icon={inverse ? 'close' : 'chevron-back'}
          tone={tone}
          label={t(inverse ? 'close' : 'back')}
          onPress={onBack}
        />
      )}
      <Box className={cn('flex-1', isTextLarge() && 'min-w-[60%]')}>
        {heading ?? (
          <>
            <Heading
              level={1}
              variant={
                dense && !isWide ? 'section' : large ? 'title' : 'heading'
              }
              tone={tone}
              numberOfLines={2}
            >
              {title}
            </Heading>
            {subtitle ? (
              <Text
                variant="small"
                tone={inverse ? 'inverse' : 'quiet'}
                numberOfLines={2}
              >
                {subtitle}
              </Text>
            ) : null}
          </>
        )}
      </Box>
      <Box className={cn('flex-row items-center', isWide && 'gap-2')}>
        {actions}
        {add && isWide && <AddButton {...add} />}
      </Box>
    </Box>
  )
}

/** One of the five tabs. */
export function TabScreen({
  heading,
  ...screen
}: ScreenProps & Pick<HeaderProps, 'heading' | 'dense'>): ReactNode {
  const chrome = use(ChromeContext)
  const isWide = useIsWide()
  return (
    <ScreenFrame
      {...screen}
      header={
        <ScreenHeader
          {...screen}
          large
          heading={heading}
          actions={
            <>
              {screen.actions}
              {!isWide && chrome.actions}
            </>
          }
        />
      }
      bar={!isWide && <TabBar />}
    />
  )
}

/** A screen with a way back. It has none where the rail or a list beside it leads here. */
export function StackScreen({
  onBack,
  ...screen
}: ScreenProps & Pick<HeaderProps, 'onBack' | 'dense'>): ReactNode {
  const { rail } = use(ChromeContext)
  const isBesideList = use(BesideListContext)
  const place = useRoute().name.replace(/\/index$/, '')
  const inRail =
    useIsWide() &&
    !isBesideList &&
    rail.flat().some(({ href }) => href.replace(/^\/\w+\//, '') === place)
  return (
    <ScreenFrame
      {...screen}
      header={
        <ScreenHeader
          {...screen}
          large={inRail}
          onBack={onBack ?? (inRail || isBesideList ? undefined : goBack)}
        />
      }
    />
  )
}
