import { router } from 'expo-router'
import { acceptInvite, acceptance } from '@portal/contract/auth'
import { email } from '@portal/contract/fields'
import { MIN_PASSWORD_LENGTH } from '@portal/contract/passwords'
import { Row } from '@/components/data'
import { Notice, TextField } from '@/components/ui'
import { useWrite } from '@/lib/api'
import { useForm } from '@/lib/form'
import { useSession } from '@/lib/session'
import { replaceSignIn } from '../account/sign-out'
import { Submit } from './auth-frame'
import { useSignInText } from './sign-in-text'
import type { ReactNode } from 'react'
import type { InvitePreview } from '@portal/contract/auth'

// The API lets a client join with no address, but such a login cannot sign in again.
const withAddress = acceptance.extend({ email })

export function JoinForm({
  code,
  invite,
}: {
  code: string
  invite: InvitePreview
}): ReactNode {
  const t = useSignInText()
  const signedIn = useSession()?.profile
  const accept = useWrite(acceptInvite, { refresh: false })
  const isStaff = invite.role === 'staff'
  const ownAddress = signedIn?.role === 'client' ? signedIn.email : null
  const form = useForm({
    schema: withAddress,
    initial: {
      email: invite.email ?? ownAddress ?? '',
      display_name: isStaff ? invite.name : '',
      password: '',
    },
    toInput: (values) => ({
      ...values,
      code,
      display_name: values.display_name.trim() || undefined,
    }),
    async onSubmit(body) {
      replaceSignIn(await accept.run({ body }))
      router.replace('/')
    },
  })
  const addsCompany = ownAddress === form.values.email
  const least = MIN_PASSWORD_LENGTH

  return (
    <>
      <Row
        icon={isStaff ? 'id-card-outline' : 'storefront-outline'}
        tone="brand"
        title={invite.name}
        subtitle={t(`invite.${invite.role}`)}
      />
      {signedIn && !addsCompany && (
        <Notice
          tone="waiting"
          message={t('invite.replaces', { name: signedIn.display_name })}
        />
      )}
      <TextField
        kind="email"
        label={t('email')}
        hint={t('invite.emailHint')}
        disabled={invite.email !== null}
        {...form.field('email')}
      />
      {!addsCompany && (
        <TextField
          optional
          kind="name"
          autoComplete="name"
          label={t('yourName')}
          {...form.field('display_name')}
        />
      )}
      <TextField
        kind={addsCompany ? 'password' : 'newPassword'}
        label={t('password')}
        hint={t(
          addsCompany
            ? 'invite.currentPasswordHint'
            : isStaff
              ? 'passwordHint'
              : 'invite.passwordHint',
          { least },
        )}
        onSubmitEditing={() => void form.submit()}
        {...form.field('password')}
      />
      <Submit form={form} label={t('invite.submit')} />
    </>
  )
}
