import { getAuthOptions, register, registration } from '@portal/contract/auth'
import { MIN_PASSWORD_LENGTH } from '@portal/contract/passwords'
import { QueryState } from '@/components/data'
import { TextField } from '@/components/ui'
import { useRead, useWrite } from '@/lib/api'
import { useForm } from '@/lib/form'
import { startSession } from '@/lib/session'
import { AuthFrame, BackToSignIn, Submit } from './auth-frame'
import { NeedsServer } from './server-choice'
import { useSignInText } from './sign-in-text'
import type { ReactNode } from 'react'

function RegisterForm({ needsCode }: { needsCode: boolean }): ReactNode {
  const t = useSignInText()
  const send = useWrite(register, { refresh: false })
  const form = useForm({
    schema: registration,
    initial: {
      office_name: '',
      display_name: '',
      email: '',
      password: '',
      setup_code: '',
    },
    toInput: (values) => ({
      ...values,
      display_name: values.display_name.trim() || undefined,
      setup_code: needsCode ? values.setup_code : undefined,
    }),
    onSubmit: async (body) => startSession(await send.run({ body })),
  })
  return (
    <>
      {needsCode && (
        <TextField
          kind="code"
          label={t('register.setupCode')}
          hint={t('register.setupHint')}
          {...form.field('setup_code')}
        />
      )}
      <TextField
        kind="name"
        label={t('register.office')}
        {...form.field('office_name')}
      />
      <TextField
        optional
        kind="name"
        autoComplete="name"
        label={t('yourName')}
        {...form.field('display_name')}
      />
      <TextField kind="email" label={t('email')} {...form.field('email')} />
      <TextField
        kind="newPassword"
        label={t('password')}
        hint={t('passwordHint', { least: MIN_PASSWORD_LENGTH })}
        onSubmitEditing={() => void form.submit()}
        {...form.field('password')}
      />
      <Submit form={form} label={t('register.submit')} />
    </>
  )
}

function Register(): ReactNode {
  const t = useSignInText()
  const options = useRead(getAuthOptions, {})
  return (
    <AuthFrame title={t('register.title')} subtitle={t('register.subtitle')}>
      <QueryState query={options}>
        {(offered) => (
          <RegisterForm needsCode={offered.registration === 'setup_code'} />
        )}
      </QueryState>
      <BackToSignIn />
    </AuthFrame>
  )
}

export function RegisterScreen(): ReactNode {
  return (
    <NeedsServer>
      <Register />
    </NeedsServer>
  )
}
