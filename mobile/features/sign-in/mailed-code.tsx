import { useState } from 'react'
import { MAILED_CODE_MINUTES, requestCode } from '@portal/contract/auth'
import { Button, Notice, TextField } from '@/components/ui'
import { useWrite } from '@/lib/api'
import { toast } from '@/lib/feedback'
import { useForm } from '@/lib/form'
import { createStore } from '@/lib/store'
import { Submit } from './auth-frame'
import { useSignInText } from './sign-in-text'
import type { ReactNode } from 'react'
import type { FieldBinding } from '@/lib/form'

/** What was typed at sign-in. It is not put in the address, where a browser's history would keep it. */
export const typedEmail = createStore('')

/** Asks for an address and mails it a code. Then `children` take the code. */
export function MailedCode({
  children,
}: {
  children: (email: string) => ReactNode
}): ReactNode {
  const t = useSignInText()
  const request = useWrite(requestCode, { refresh: false })
  const [email, setEmail] = useState<string>()
  const form = useForm({
    schema: requestCode.body,
    initial: { email: typedEmail.get() },
    async onSubmit(body) {
      await request.run({ body })
      setEmail(body.email)
    },
  })

  if (!email) {
    return (
      <>
        <TextField
          kind="email"
          label={t('email')}
          onSubmitEditing={() => void form.submit()}
          {...form.field('email')}
        />
        <Submit form={form} label={t('code.send')} />
      </>
    )
  }
  return (
    <>
      <Notice
        icon="mail-outline"
        message={t('code.sent', { email, minutes: MAILED_CODE_MINUTES })}
      >
        <Button
          variant="secondary"
          size="small"
          label={t('code.resend')}
          onPress={() =>
            request.fire({ body: { email } }, () =>
              toast.show(t('code.resent')),
            )
          }
        />
        <Button
          variant="secondary"
          size="small"
          label={t('code.otherAddress')}
          onPress={() => setEmail(undefined)}
        />
      </Notice>
      {children(email)}
    </>
  )
}

export function MailedCodeField(
  props: FieldBinding<string> & { onSubmitEditing?: () => void },
): ReactNode {
  const t = useSignInText()
  return (
    <TextField
      autoFocus
      kind="code"
      inputMode="numeric"
      label={t('code.label')}
      {...props}
    />
  )
}
