import { useDeferredValue } from 'react'
import {
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  View,
} from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useCommonText } from '@/lib/i18n'
import { createStore } from '@/lib/store'
import { cn } from '@/lib/theme/cn'
import { isTextLarge } from '@/lib/theme/large-text'
import { useIsWide } from '@/lib/theme/use-is-wide'
import { Box } from '../elements'
import { IconButton } from './button'
import { Scroller } from './scroller'
import { Heading, Text } from './text'
import { useIsCovered } from './use-is-covered'
import { useIsShort } from './use-is-short'
import { useScrim } from './use-scrim'
import type { ReactNode } from 'react'
import type { Scrim } from './use-scrim'

const dialogs = createStore<ReadonlyArray<string>>([])

export interface DialogProps {
  title: string
  subtitle?: string
  onClose: () => void
  /** Pinned under the content. */
  footer?: ReactNode
  /** False for content that scrolls itself, such as a list: it gets a tall, unpadded area. */
  scroll?: boolean
  size?: 'regular' | 'large'
  /** From `useScrim`, where the owner waits for it too before its own work. */
  scrim?: Scrim
  children?: ReactNode
}

type FrameProps = DialogProps & { overlay?: ReactNode }

function Dialog({
  title,
  subtitle,
  onClose,
  footer,
  scroll = true,
  size = 'regular',
  children,
  overlay,
  scrim,
}: FrameProps): ReactNode {
  const t = useCommonText()
  const isWide = useIsWide()
  const isCovered = useIsCovered(dialogs)
  const insets = useSafeAreaInsets()
  const [isShort, measure] = useIsShort()
  const headerScrolls = scroll && (isShort || isTextLarge())
  // The scrim answers the tap, and the panel is drawn after it, in slices.
  const hasPanel = useDeferredValue(true, false)
  const header = (
    <Box className="flex-row items-start gap-2 py-2 pl-4 pr-2">
      <Box className="min-h-11 flex-1 justify-center">
        <Heading level={2} variant="sheet">
          {title}
        </Heading>
        {subtitle ? <Text tone="quiet">{subtitle}</Text> : null}
      </Box>
      <IconButton
        icon="close"
        tone="quiet"
        label={t('close')}
        onPress={onClose}
      />
    </Box>
  )
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      aria-hidden={Platform.OS === 'web' && isCovered}
      animationType={Platform.OS === 'web' ? 'none' : 'fade'}
      onShow={scrim?.lift}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        // The room kept for the home bar goes under the keyboard.
        keyboardVerticalOffset={-insets.bottom}
        style={{ flex: 1 }}
      >
        <View
          onLayout={measure}
          style={{
            paddingTop: insets.top,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          }}
          className={cn(
            'flex-1 items-center bg-scrim',
            isWide ? 'justify-center' : 'justify-end',
          )}
        >
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={onClose}
            className="absolute inset-0 web:cursor-default"
          />
          {hasPanel && (
            <Box
              style={{ paddingBottom: isWide ? 8 : insets.bottom }}
              className={cn(
                'w-full overflow-hidden bg-paper',
                isWide ? 'rounded-sheet px-2 pt-2' : 'rounded-t-sheet',
                size === 'large' ? 'max-w-[760px]' : 'max-w-[520px]',
                isShort ? 'max-h-full' : 'max-h-[92%]',
                !scroll && 'h-full',
              )}
            >
              {!isWide && !isShort && (
                <Box className="mt-2 h-1 w-10 self-center rounded-full bg-line-strong" />
              )}
              {!headerScrolls && header}
              {scroll ? (
                <Scroller className="shrink grow-0">
                  {headerScrolls && header}
                  <Box className="gap-4 px-4 pb-4 pt-1">{children}</Box>
                </Scroller>
              ) : (
                <Box className="flex-1">{children}</Box>
              )}
              {footer ? (
                <Box className="gap-2 border-t border-line px-4 py-3">
                  {footer}
                </Box>
              ) : null}
            </Box>
          )}
          {overlay}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  )
}

export function DialogFrame(props: FrameProps): ReactNode {
  const scrim = useScrim(props.scrim)
  return scrim.isPainted && <Dialog {...props} scrim={scrim} />
}
