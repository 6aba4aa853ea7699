import { router } from 'expo-router'
import { useEffect } from 'react'
import { Image, KeyboardAvoidingView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Button, Heading, Notice, Text } from '@/components/ui'
import { Scroller } from '@/components/ui/scroller'
import { page } from '@/lib/device/page'
import { setLanguage, useLanguage } from '@/lib/i18n'
import { useIsWide } from '@/lib/theme/use-is-wide'
import { cn } from '@/lib/theme/cn'
import { useSignInText } from './sign-in-text'
import type { ReactNode } from 'react'
import type { FormStatus } from '@/lib/form'

const MARK_SIZE = { width: 56, height: 56, borderRadius: 14 }

/** The frame of every screen before sign-in: a centred column, on a card at a desk. */
export function AuthFrame({
  title,
  subtitle,
  children,
}: {
  title: string
  subtitle?: string
  children: ReactNode
}): ReactNode {
  const t = useSignInText()
  const language = useLanguage()
  const insets = useSafeAreaInsets()
  const isWide = useIsWide()
  useEffect(() => page.setTitle(title), [title])

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={{ flex: 1 }}
    >
      <View
        role="main"
        className={cn('flex-1', isWide ? 'bg-canvas' : 'bg-paper')}
        style={{
          paddingTop: insets.top,
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        }}
      >
        <Scroller contentContainerClassName="grow px-4 pb-6 pt-2">
          <Button
            variant="ghost"
            size="small"
            icon="language-outline"
            label={t('otherLanguage')}
            onPress={() => setLanguage(language === 'tr' ? 'en' : 'tr')}
            className="self-end"
          />
          <View
            className={cn(
              'my-auto w-full max-w-[460px] gap-4 self-center',
              isWide && 'rounded-sheet border border-line bg-paper p-8',
            )}
          >
            <View className="items-center gap-1 pb-2">
              <Image
                aria-hidden
                source={require('@/assets/icon.png')}
                style={MARK_SIZE}
              />
              <Heading level={1} variant="title" className="pt-2 text-center">
                {title}
              </Heading>
              {subtitle ? (
                <Text tone="quiet" className="text-center">
                  {subtitle}
                </Text>
              ) : null}
            </View>
            {children}
          </View>
        </Scroller>
      </View>
    </KeyboardAvoidingView>
  )
}

export function Submit({
  form,
  label,
}: {
  form: FormStatus
  label: string
}): ReactNode {
  return (
    <>
      {form.error ? <Notice tone="bad" message={form.error} /> : null}
      <Button label={label} busy={form.isSubmitting} onPress={form.submit} />
    </>
  )
}

export function QuietAction(props: {
  label: string
  onPress: () => unknown
}): ReactNode {
  return <Button variant="ghost" size="small" className="-my-1" {...props} />
}

export function BackToSignIn(): ReactNode {
  const t = useSignInText()
  return (
    <QuietAction
      label={t('backToSignIn')}
      onPress={() => router.replace('/sign-in')}
    />
  )
}
