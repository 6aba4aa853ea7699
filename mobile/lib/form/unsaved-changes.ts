import { router, useIsFocused, useNavigation, usePathname } from 'expo-router'
import { usePreventRemove } from 'expo-router/react-navigation'
import { useEffect } from 'react'
import { page } from '@/lib/device/page'
import { confirm } from '@/lib/feedback'
import { defineText } from '@/lib/i18n'

const useText = defineText('unsaved', {
  en: {
    title: 'Discard your changes?',
    message: 'What you entered has not been saved.',
    discard: 'Discard',
    stay: 'Keep editing',
  },
  tr: {
    title: 'Değişiklikler silinsin mi?',
    message: 'Girdiğiniz bilgiler henüz kaydedilmedi.',
    discard: 'Kaydetmeden çık',
    stay: 'Düzenlemeye dön',
  },
})

let unsavedOnScreen = 0

export function hasUnsavedChanges(): boolean {
  return unsavedOnScreen > 0
}

export function confirmDiscard(): Promise<boolean> {
  const t = useText.now
  return confirm({
    title: t('title'),
    message: t('message'),
    confirmLabel: t('discard'),
    cancelLabel: t('stay'),
    destructive: true,
  })
}

/** Asks before the screen is left or the browser tab is closed. */
export function useUnsavedChanges(isDirty: boolean): void {
  const navigation = useNavigation()
  const isFocused = useIsFocused()
  const path = usePathname()

  usePreventRemove(isDirty, ({ data }) => {
    void confirmDiscard().then(
      (discard) => discard && navigation.dispatch(data.action),
    )
  })

  useEffect(() => {
    if (!isDirty || !isFocused) return
    const release = page.hold(path, () => router.canGoBack() && router.back())
    unsavedOnScreen += 1
    return () => {
      unsavedOnScreen -= 1
      release()
    }
  }, [isDirty, isFocused, path])
}
