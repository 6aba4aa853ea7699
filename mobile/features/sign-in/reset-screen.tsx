import { useLocalSearchParams } from 'expo-router'
import { useState } from 'react'
import {
  getAuthOptions,
  passwordReset,
  resetPassword,
} from '@portal/contract/auth'
import { MIN_PASSWORD_LENGTH } from '@portal/contract/passwords'
import { QueryState } from '@/components/data'
import { TextField } from '@/components/ui'
import { useRead, useWrite } from '@/lib/api'
import { useForm } from '@/lib/form'
import { startSession } from '@/lib/session'
import { AuthFrame, BackToSignIn, QuietAction, Submit } from './auth-frame'
import { readCodeOrLink } from './links'
import { MailedCode, MailedCodeField } from './mailed-code'
import { NeedsServer } from './server-choice'
import { useSignInText } from './sign-in-text'
import type { ReactNode } from 'react'

/** With an address, for the code mailed to it; without, for a reset code. */
function ResetForm({
  email,
  code = '',
}: {
  email?: string
  code?: string
}): ReactNode {
  const t = useSignInText()
  const reset = useWrite(resetPassword, { refresh: false })
  const form = useForm({
    schema: passwordReset,
    initial: { code, password: '' },
    toInput: (values) => ({
      email,
      code: readCodeOrLink(values.code).code,
      password: values.password,
    }),
    onSubmit: async (body) => startSession(await reset.run({ body })),
  })
  return (
    <>
      {email ? (
        <MailedCodeField {...form.field('code')} />
      ) : (
        <TextField
          kind="code"
          label={t('reset.code')}
          hint={code ? undefined : t('reset.codeHint')}
          {...form.field('code')}
        />
      )}
      <TextField
        kind="newPassword"
        label={t('newPassword')}
        hint={`${t('passwordHint', { least: MIN_PASSWORD_LENGTH })} ${t('reset.signsOut')}`}
        onSubmitEditing={() => void form.submit()}
        {...form.field('password')}
      />
      <Submit form={form} label={t('reset.submit')} />
    </>
  )
}

function Reset(): ReactNode {
  const t = useSignInText()
  const { code } = useLocalSearchParams<{ code?: string }>()
  const options = useRead(getAuthOptions, {})
  const [hasCode, setHasCode] = useState(Boolean(code))
  const byMail = options.data?.mail && !hasCode
  return (
    <AuthFrame
      title={t('reset.title')}
      subtitle={options.data && t(byMail ? 'reset.byMail' : 'reset.byCode')}
    >
      <QueryState query={options}>
        {() =>
          byMail ? (
            <>
              <MailedCode>{(email) => <ResetForm email={email} />}</MailedCode>
              <QuietAction
                label={t('reset.haveCode')}
                onPress={() => setHasCode(true)}
              />
            </>
          ) : (
            <ResetForm code={code} />
          )
        }
      </QueryState>
      <BackToSignIn />
    </AuthFrame>
  )
}

export function ResetScreen(): ReactNode {
  return (
    <NeedsServer>
      <Reset />
    </NeedsServer>
  )
}
