import { useQueryClient } from '@tanstack/react-query'
import { useState } from 'react'
import { z } from 'zod'
import { getAuthOptions } from '@portal/contract/auth'
import { Row } from '@/components/data'
import { Button, TextField } from '@/components/ui'
import { readKey } from '@/lib/api'
import { useForm } from '@/lib/form'
import {
  canChooseServer,
  chooseServer,
  originOf,
  useServerOrigin,
} from '@/lib/session'
import { connect } from '@/lib/session/connect'
import { signOut } from '../account/sign-out'
import { AuthFrame, Submit } from './auth-frame'
import { useSignInText } from './sign-in-text'
import type { ReactNode } from 'react'

const typedAddress = z.object({ address: z.string().trim().min(1) })

/** Moves the app only to a server that answers, and throws otherwise. */
export function useMoveToServer(): (address: string) => Promise<void> {
  const queries = useQueryClient()
  return async (address) => {
    const origin = originOf(address)
    const reply = await connect({ origin }).call(getAuthOptions, {})
    const options = getAuthOptions.reply.parse(reply)
    signOut()
    queries.clear()
    queries.setQueryData(readKey(getAuthOptions, {}), options)
    chooseServer(origin)
  }
}

function ServerForm({ onDone }: { onDone?: () => void }): ReactNode {
  const t = useSignInText()
  const moveTo = useMoveToServer()
  const form = useForm({
    schema: typedAddress,
    initial: { address: useServerOrigin() ?? '' },
    onSubmit: ({ address }) => moveTo(address).then(onDone),
  })
  return (
    <>
      <TextField
        kind="url"
        label={t('server.address')}
        hint={t('server.hint')}
        onSubmitEditing={() => void form.submit()}
        {...form.field('address')}
      />
      <Submit form={form} label={t('next')} />
    </>
  )
}

/** A phone must know its server before anything can be sent. */
export function NeedsServer({ children }: { children: ReactNode }): ReactNode {
  const t = useSignInText()
  if (useServerOrigin()) return children
  return (
    <AuthFrame title={t('server.title')} subtitle={t('server.subtitle')}>
      <ServerForm />
    </AuthFrame>
  )
}

/** Says where the password will go. A browser's address bar does that itself. */
export function ServerRow(): ReactNode {
  const t = useSignInText()
  const origin = useServerOrigin()
  const [changing, setChanging] = useState(false)
  if (!canChooseServer || !origin) return null
  if (changing) return <ServerForm onDone={() => setChanging(false)} />
  return (
    <Row
      title={new URL(origin).host}
      subtitle={t('server.address')}
      trailing={
        <Button
          variant="ghost"
          size="small"
          label={t('server.change')}
          accessibilityLabel={t('server.changeLabel')}
          onPress={() => setChanging(true)}
        />
      }
    />
  )
}
