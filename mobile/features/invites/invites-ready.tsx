import { router } from 'expo-router'
import { useMemo, useState } from 'react'
import { getHome } from '@portal/contract/home'
import { inviteSheet } from '@portal/contract/invites'
import { sheetMediaTypes } from '@portal/contract/sheets'
import { Row } from '@/components/data'
import { PagedList } from '@/components/data/paged-list'
import { FormFooter, StackScreen } from '@/components/layout'
import { Badge, Notice, Text } from '@/components/ui'
import { useRead } from '@/lib/api'
import { saveFile } from '@/lib/device/share'
import { confirm } from '@/lib/feedback'
import { useCommonText } from '@/lib/i18n'
import { useApi } from '@/lib/session'
import { CodeSheet } from './code-sheet'
import { useInvitesText } from './invites-text'
import type { ReactNode } from 'react'
import type { ClientInvite } from '@portal/contract/invites'

/** The only time that these links can be seen. */
export function InvitesReady({
  invites,
}: {
  invites: Array<ClientInvite>
}): ReactNode {
  const t = useInvitesText()
  const common = useCommonText()
  const api = useApi()
  const started = useRead(getHome, {}).data?.started
  const [shown, setShown] = useState<ClientInvite>()
  const [taken, setTaken] = useState<ReadonlySet<ClientInvite>>(new Set())
  const toShareFirst = useMemo(
    () => [...invites].sort((a, b) => Number(a.mailed) - Number(b.mailed)),
    [invites],
  )
  const toShare = invites.filter(({ mailed }) => !mailed)

  async function download(): Promise<void> {
    const codes = invites.map(({ code }) => code)
    await saveFile({
      name: t('many.fileName'),
      mime: sheetMediaTypes.xlsx,
      bytes: await api.call(inviteSheet, { body: { codes } }),
    })
    setTaken(new Set(invites))
  }

  function show(invite: ClientInvite): void {
    setShown(invite)
    setTaken(new Set(taken).add(invite))
  }

  async function leave(): Promise<void> {
    const mayLeave =
      toShare.every((invite) => taken.has(invite)) ||
      (await confirm({
        title: t('many.leaveTitle'),
        message: t('many.leaveMessage'),
        confirmLabel: t('many.leave'),
      }))
    // A new office goes back to its first steps, of which one is left.
    if (mayLeave)
      router.dismissTo(
        started?.requests === false ? '/office' : '/office/clients',
      )
  }

  return (
    <StackScreen
      title={t('many.title')}
      width="narrow"
      scroll={false}
      onBack={() => void leave()}
      footer={
        <FormFooter
          secondary={{ label: common('done'), onPress: leave }}
          primary={{
            label: t('many.sheet'),
            icon: 'download-outline',
            onPress: download,
          }}
        />
      }
    >
      <PagedList
        query={{ data: toShareFirst }}
        empty={null}
        header={
          <>
            <Notice
              tone="good"
              title={t('many.ready', { count: invites.length })}
              message={t('many.counts', {
                mailed: invites.length - toShare.length,
                unmailed: toShare.length,
              })}
            />
            <Text tone="quiet">{t('many.keepThem')}</Text>
          </>
        }
        renderItem={(invite) => (
          <Row
            title={invite.client_name}
            subtitle={invite.email}
            badges={
              <Badge
                tone={invite.mailed ? 'good' : 'waiting'}
                label={t(invite.mailed ? 'many.mailed' : 'many.toShare')}
              />
            }
            onPress={() => show(invite)}
          />
        )}
      />
      {shown && (
        <CodeSheet
          kind="invite"
          name={shown.client_name}
          issued={shown}
          onClose={() => setShown(undefined)}
        />
      )}
    </StackScreen>
  )
}
