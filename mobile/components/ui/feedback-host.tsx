import { useEffect } from 'react'
import { AccessibilityInfo, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { askedQuestion, shownToast, toast, toastFloor } from '@/lib/feedback'
import { useCommonText } from '@/lib/i18n'
import { createStore, useStore } from '@/lib/store'
import { cn } from '@/lib/theme/cn'
import { useIsWide } from '@/lib/theme/use-is-wide'
import { Button, IconButton } from './button'
import { DialogFrame } from './dialog-frame'
import { Text } from './text'
import { Touchable } from './touchable'
import { useIsCovered } from './use-is-covered'
import type { ReactNode } from 'react'

const TOAST_MS = 4000
const TOAST_WITH_ACTION_MS = 9000
/** Clear of the round add button, and of the footer of a list beside its detail. */
const TOAST_LIFT = 76

const hosts = createStore<ReadonlyArray<string>>([])

function ToastView({ atTop }: { atTop: boolean }): ReactNode {
  const t = useCommonText()
  const shown = useStore(shownToast)
  const floor = useStore(toastFloor)
  const insets = useSafeAreaInsets()

  useEffect(() => {
    if (!shown) return
    AccessibilityInfo.announceForAccessibility(shown.message)
    const timer = setTimeout(
      () => shownToast.set(null),
      shown.action || shown.failed ? TOAST_WITH_ACTION_MS : TOAST_MS,
    )
    return () => clearTimeout(timer)
  }, [shown])

  if (!shown) return null
  const { message, failed, action } = shown
  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-x-0 items-center justify-end px-4 pb-2"
      style={
        atTop
          ? { top: insets.top + 12 }
          : { top: 0, bottom: insets.bottom + TOAST_LIFT, maxHeight: floor }
      }
    >
      {/* Only its buttons take taps, so that it never blocks what lies under it. */}
      <View
        pointerEvents="box-none"
        role={failed ? 'alert' : 'status'}
        className={cn(
          'w-full max-w-[480px] flex-row items-center rounded-control pl-4',
          failed ? 'bg-bad-ink' : 'bg-ink',
          !action && !failed && 'pr-4',
        )}
      >
        <View pointerEvents="none" className="flex-1 py-3">
          <Text tone="inverse">{message}</Text>
        </View>
        {action && (
          <Touchable
            className="min-h-11 justify-center px-4"
            onPress={() => {
              shownToast.set(null)
              Promise.resolve(action.onPress()).catch(toast.error)
            }}
          >
            <Text variant="strong" className="text-brand-edge">
              {action.label}
            </Text>
          </Touchable>
        )}
        {failed && (
          <IconButton
            icon="close"
            tone="inverse"
            label={t('close')}
            onPress={() => shownToast.set(null)}
          />
        )}
      </View>
    </View>
  )
}

function QuestionView(): ReactNode {
  const t = useCommonText()
  const question = useStore(askedQuestion)
  const isWide = useIsWide()
  if (!question) return null
  const { title, message, confirmLabel, cancelLabel, destructive, answer } =
    question
  return (
    <DialogFrame title={title} onClose={() => answer(false)}>
      {message ? <Text tone="quiet">{message}</Text> : null}
      <View className={cn('gap-2', isWide && 'flex-row-reverse')}>
        <Button
          label={confirmLabel}
          variant={destructive ? 'destructive' : 'primary'}
          onPress={() => answer(true)}
        />
        <Button
          label={cancelLabel ?? t('cancel')}
          variant="secondary"
          onPress={() => answer(false)}
        />
      </View>
    </DialogFrame>
  )
}

/** Draws toasts and questions. A sheet covers the app, so each has a host and the newest one draws. */
export function FeedbackHost({
  inSheet = false,
}: {
  inSheet?: boolean
}): ReactNode {
  if (useIsCovered(hosts)) return null
  return (
    <>
      <ToastView atTop={inSheet} />
      <QuestionView />
    </>
  )
}
