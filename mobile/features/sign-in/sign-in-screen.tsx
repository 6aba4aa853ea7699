import { router } from 'expo-router'
import { useEffect, useRef, useState } from 'react'
import { View } from 'react-native'
import { getAuthOptions, login, verifyCode } from '@portal/contract/auth'
import { Divider } from '@/components/data'
import { Button, TextField } from '@/components/ui'
import { useRead, useWrite } from '@/lib/api'
import { useForm } from '@/lib/form'
import { startSession } from '@/lib/session'
import { AuthFrame, QuietAction, Submit } from './auth-frame'
import { DemoLogins } from './demo-logins'
import { MailedCode, MailedCodeField, typedEmail } from './mailed-code'
import { NeedsServer, ServerRow } from './server-choice'
import { useSignInText } from './sign-in-text'
import type { ReactNode } from 'react'
import type { TextInput } from 'react-native'

function CodeForm({ email }: { email: string }): ReactNode {
  const t = useSignInText()
  const verify = useWrite(verifyCode, { refresh: false })
  const form = useForm({
    schema: verifyCode.body,
    initial: { email, code: '' },
    onSubmit: async (body) => startSession(await verify.run({ body })),
  })
  return (
    <>
      <MailedCodeField
        onSubmitEditing={() => void form.submit()}
        {...form.field('code')}
      />
      <Submit form={form} label={t('submit')} />
    </>
  )
}

function SignIn(): ReactNode {
  const t = useSignInText()
  const options = useRead(getAuthOptions, {}).data
  const signIn = useWrite(login, { refresh: false })
  const [byCode, setByCode] = useState(false)
  const passwordInput = useRef<TextInput>(null)
  const form = useForm({
    schema: login.body,
    initial: { email: '', password: '' },
    onSubmit: async (body) => startSession(await signIn.run({ body })),
  })
  const { email: typed } = form.values
  useEffect(() => typedEmail.set(typed), [typed])

  return (
    <AuthFrame title={t('title')} subtitle={t('subtitle')}>
      <ServerRow />
      {options?.demo_logins && <DemoLogins logins={options.demo_logins} />}
      {byCode ? (
        <MailedCode>{(email) => <CodeForm email={email} />}</MailedCode>
      ) : (
        <>
          <TextField
            kind="email"
            label={t('email')}
            enterKeyHint="next"
            onSubmitEditing={() => passwordInput.current?.focus()}
            {...form.field('email')}
          />
          <TextField
            ref={passwordInput}
            kind="password"
            label={t('password')}
            enterKeyHint="go"
            onSubmitEditing={() => void form.submit()}
            {...form.field('password')}
          />
          <Submit form={form} label={t('submit')} />
          <QuietAction
            label={t('forgot')}
            onPress={() => router.push('/reset')}
          />
        </>
      )}
      {options?.mail && (
        <QuietAction
          label={t(byCode ? 'usePassword' : 'useCode')}
          onPress={() => setByCode(!byCode)}
        />
      )}
      <Divider />
      <View className="flex-row flex-wrap gap-3">
        <Button
          variant="secondary"
          size="small"
          icon="mail-open-outline"
          label={t('haveInvite')}
          onPress={() => router.push('/invite')}
          className="grow"
        />
        <Button
          variant="secondary"
          size="small"
          icon="business-outline"
          label={t('newOffice')}
          onPress={() => router.push('/register')}
          className="grow"
        />
      </View>
    </AuthFrame>
  )
}

export function SignInScreen(): ReactNode {
  return (
    <NeedsServer>
      <SignIn />
    </NeedsServer>
  )
}
