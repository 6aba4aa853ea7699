import { router } from 'expo-router'
import { Button, Notice } from '@/components/ui'
import { errorMessage, useCommonText } from '@/lib/i18n'
import { originOf, useServerOrigin } from '@/lib/session'
import { AuthFrame } from './auth-frame'
import { useMoveToServer } from './server-choice'
import { useSignInText } from './sign-in-text'
import type { ReactNode } from 'react'

function readServer(address: string): { origin: string } | { fault: string } {
  try {
    return { origin: originOf(address) }
  } catch (error) {
    return { fault: errorMessage(error) }
  }
}

/** Anyone can send a link, so no server hears from the app until the user agrees. */
export function MoveQuestion({ server }: { server: string }): ReactNode {
  const t = useSignInText()
  const common = useCommonText()
  const current = useServerOrigin()
  const moveTo = useMoveToServer()
  const wanted = readServer(server)

  async function move(origin: string): Promise<void> {
    if (origin !== current) await moveTo(origin)
    router.setParams({ server: origin })
  }

  return (
    <AuthFrame title={t('move.title')}>
      {'fault' in wanted ? (
        <Notice tone="bad" message={wanted.fault} />
      ) : (
        <>
          <Notice
            icon="server-outline"
            message={t('move.message', { host: new URL(wanted.origin).host })}
          />
          {current && current !== wanted.origin && (
            <Notice
              tone="waiting"
              message={t('move.leaves', { host: new URL(current).host })}
            />
          )}
          <Button
            label={t('move.submit')}
            onPress={() => move(wanted.origin)}
          />
        </>
      )}
      <Button
        variant="secondary"
        label={common('cancel')}
        onPress={() => router.replace('/')}
      />
    </AuthFrame>
  )
}
