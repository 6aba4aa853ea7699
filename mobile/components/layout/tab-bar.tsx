import { memo, use } from 'react'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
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

export const TabBar = memo(function PlainTabBar(): ReactNode {
  const t = useKitText()
  const { tabs } = use(ChromeContext)
  const open = useOpenDestination(tabs)
  const { bottom } = useSafeAreaInsets()
  return (
    <Box
      role="navigation"
      aria-label={t('navigation')}
      className="flex-row border-t border-line bg-paper"
      style={{ paddingBottom: bottom }}
    >
      {tabs.map((tab) => {
        const isOpen = tab === open
        const tone = isOpen ? 'brand' : 'quiet'
        return (
          <Touchable
            key={tab.href}
            role="link"
            aria-current={isOpen ? 'page' : undefined}
            accessibilityState={{ selected: isOpen }}
            onPress={() => openDestination(tab)}
            className="min-h-14 min-w-14 shrink grow items-center justify-center gap-0.5"
          >
            <Icon name={iconOf(tab, isOpen)} size={22} tone={tone} />
            <Text variant="tight" tone={tone} numberOfLines={1}>
              {tab.label}
            </Text>
          </Touchable>
        )
      })}
    </Box>
  )
})
