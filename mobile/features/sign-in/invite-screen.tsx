import { useQuery } from '@tanstack/react-query'
import { router, useLocalSearchParams } from 'expo-router'
import { Linking } from 'react-native'
import { previewInvite } from '@portal/contract/auth'
import { ApiError } from '@portal/api-client'
import { QueryState } from '@/components/data'
import { Button, Notice, TextField } from '@/components/ui'
import { useForm } from '@/lib/form'
import {
  canChooseServer,
  useApi,
  useServerOrigin,
  useSession,
} from '@/lib/session'
import { useIsWide } from '@/lib/theme/use-is-wide'
import { AuthFrame, BackToSignIn, QuietAction, Submit } from './auth-frame'
import { JoinForm } from './join-form'
import { phoneAppLink, readCodeOrLink } from './links'
import { MoveQuestion } from './move-question'
import { NeedsServer } from './server-choice'
import { useSignInText } from './sign-in-text'
import type { ReactNode } from 'react'

function WayBack(): ReactNode {
  const t = useSignInText()
  if (!useSession()) return <BackToSignIn />
  return (
    <QuietAction label={t('invite.back')} onPress={() => router.replace('/')} />
  )
}

/** People find the app again by its invite link, which works only once. */
function AlreadyJoined(): ReactNode {
  const t = useSignInText()
  return (
    <Notice title={t('invite.joined')} message={t('invite.joinedHint')}>
      <Button
        className="grow"
        label={t(useSession() ? 'invite.back' : 'submit')}
        onPress={() => router.replace('/')}
      />
    </Notice>
  )
}

function EnterCode({
  refused,
}: {
  refused?: { code: string; message: string }
}): ReactNode {
  const t = useSignInText()
  const form = useForm({
    schema: previewInvite.body,
    initial: { code: refused?.code ?? '' },
    toInput: (values) => readCodeOrLink(values.code),
    onSubmit: (_, values) =>
      router.setParams({ ...readCodeOrLink(values.code) }),
  })
  return (
    <AuthFrame title={t('invite.title')} subtitle={t('invite.subtitle')}>
      {refused && (
        <>
          <Notice tone="bad" message={refused.message} />
          <AlreadyJoined />
        </>
      )}
      <TextField
        kind="code"
        label={t('invite.code')}
        onSubmitEditing={() => void form.submit()}
        {...form.field('code')}
      />
      <Submit form={form} label={t('next')} />
      {!refused && <WayBack />}
    </AuthFrame>
  )
}

function Invite({ code }: { code: string }): ReactNode {
  const t = useSignInText()
  const api = useApi()
  const origin = useServerOrigin()
  const onPhoneBrowser = !useIsWide() && !canChooseServer
  const preview = useQuery({
    queryKey: ['invite', origin, code],
    queryFn: () => api.call(previewInvite, { body: { code } }),
    gcTime: 0,
    refetchOnWindowFocus: false,
  })
  const { data, error } = preview

  if (error instanceof ApiError && error.status === 422) {
    return <EnterCode refused={{ code, message: error.message }} />
  }
  return (
    <AuthFrame
      title={data?.office_name ?? t('invite.title')}
      subtitle={data && t('invite.invitedBy')}
    >
      <QueryState query={preview}>
        {(invite) => <JoinForm code={code} invite={invite} />}
      </QueryState>
      {onPhoneBrowser && origin && (
        <Button
          variant="secondary"
          icon="phone-portrait-outline"
          label={t('invite.openApp')}
          onPress={() => Linking.openURL(phoneAppLink(code, origin))}
        />
      )}
      <WayBack />
    </AuthFrame>
  )
}

export function InviteScreen(): ReactNode {
  const { code, server } = useLocalSearchParams<{
    code?: string
    server?: string
  }>()
  const origin = useServerOrigin()
  if (!code) return <EnterCode />
  if (canChooseServer && server && server !== origin) {
    return <MoveQuestion server={server} />
  }
  return (
    <NeedsServer>
      <Invite key={code} code={code} />
    </NeedsServer>
  )
}
