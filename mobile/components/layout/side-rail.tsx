import { use } from 'react'
import { ScrollView } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { cn } from '@/lib/theme/cn'
import { textScale } from '@/lib/theme/text-scale'
import { Box } from '../elements'
import { useKitText } from '../kit-text'
import { Icon } from '../ui/icon'
import { Text } from '../ui/text'
import { Touchable } from '../ui/touchable'
import {
  ChromeContext,
  iconOf,
  openDestination,
  useOpenDestination,
} from './chrome'
import type { ReactNode } from 'react'

const WIDTH = 240

export function SideRail({
  title,
  subtitle,
}: {
  title: string
  subtitle: string
}): ReactNode {
  const t = useKitText()
  const { rail, actions, status } = use(ChromeContext)
  const open = useOpenDestination(rail.flat())
  const insets = useSafeAreaInsets()
  return (
    <Box
      role="navigation"
      aria-label={t('navigation')}
      className="border-r border-line bg-canvas"
      style={{
        width: WIDTH * Math.max(1, textScale()) + insets.left,
        paddingTop: insets.top,
        paddingBottom: insets.bottom,
        paddingLeft: insets.left,
      }}
    >
      <Box className="min-h-[72px] flex-row items-center gap-1 py-3 pl-5 pr-2">
        <Box className="flex-1">
          <Text variant="strong" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="small" tone="quiet" numberOfLines={1}>
            {subtitle}
          </Text>
        </Box>
        {actions}
      </Box>
      <ScrollView contentContainerClassName="px-2 pb-2">
        {rail.map((group, index) => (
          <Box
            key={index}
            className={cn(index > 0 && 'mt-1.5 border-t border-line pt-1.5')}
          >
            {group.map((destination) => {
              const isOpen = destination === open
              return (
                <Touchable
                  key={destination.href}
                  role="link"
                  aria-current={isOpen ? 'page' : undefined}
                  onPress={() => openDestination(destination)}
                  className={cn(
                    'min-h-11 flex-row items-center gap-3 rounded-control px-3',
                    isOpen ? 'bg-brand-tint' : 'web:hover:bg-quiet-tint',
                  )}
                >
                  <Icon
                    name={iconOf(destination, isOpen)}
                    tone={isOpen ? 'brand' : 'quiet'}
                  />
                  <Text
                    variant={isOpen ? 'strong' : 'body'}
                    tone={isOpen ? 'brand' : 'ink'}
                    className="flex-1"
                  >
                    {destination.label}
                  </Text>
                </Touchable>
              )
            })}
          </Box>
        ))}
      </ScrollView>
      {status}
    </Box>
  )
}
