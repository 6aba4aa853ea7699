import { router, useLocalSearchParams } from 'expo-router'
import { QueryState, Row, ShortcutGrid } from '@/components/data'
import { StackScreen } from '@/components/layout'
import { Tabs } from '@/components/ui'
import { ClientAppointmentsPane } from '@/features/appointments/client-appointments-pane'
import { useClientsText } from '@/features/clients/clients-text'
import { useClient } from '@/features/clients/use-client'
import { ClientDocumentsPane } from '@/features/documents/client-documents-pane'
import { ClientLoginsPane } from '@/features/invites/client-logins-pane'
import { ClientReturnsPane } from '@/features/returns/client-returns-pane'
import { openUploadSheet } from '@/features/uploads'
import { useCommonText } from '@/lib/i18n'
import { useProfile } from '@/lib/session'
import { AddedNotice } from './added-notice'
import { ArchiveButton, ArchivedNotice } from './archive-controls'
import { ClientInfo } from './client-info'
import { useRegisterText } from './register-text'
import type { ReactNode } from 'react'
import type { Client } from '@portal/contract/clients'
import type { Shortcut } from '@/components/data'

const tabs = ['info', 'documents', 'returns', 'appointments'] as const
type Tab = (typeof tabs)[number]

function Actions({ client }: { client: Client }): ReactNode {
  const t = useRegisterText()
  const common = useCommonText()
  const { id, name } = client
  const collecting: Array<Shortcut> = [
    {
      icon: 'paper-plane-outline',
      label: t('request'),
      onPress: () => router.push(`/office/requests/new?client_id=${id}`),
    },
    {
      icon: 'cloud-upload-outline',
      label: t('upload'),
      onPress: () => openUploadSheet({ client: { id, name } }),
    },
  ]
  return (
    <ShortcutGrid
      items={[
        ...(client.archived ? [] : collecting),
        {
          icon: 'receipt-outline',
          label: t('invoices'),
          onPress: () => router.push(`/office/invoices?client_id=${id}`),
        },
        {
          icon: 'create-outline',
          label: common('edit'),
          onPress: () => router.push(`/office/clients/${id}/edit`),
        },
      ]}
    />
  )
}

function Pane({ tab, client }: { tab: Tab; client: Client }): ReactNode {
  const t = useRegisterText()
  const isOwner = useProfile().role === 'owner'
  switch (tab) {
    case 'info':
      return (
        <>
          <ClientInfo client={client} />
          <ClientLoginsPane client={client} />
          {isOwner && (
            <Row
              icon="shield-checkmark-outline"
              title={t('history')}
              onPress={() =>
                router.push(`/office/audit?client_id=${client.id}`)
              }
            />
          )}
          {!client.archived && <ArchiveButton client={client} />}
        </>
      )
    case 'documents':
      return (
        <>
          <Row
            icon="paper-plane-outline"
            title={t('requests')}
            onPress={() =>
              router.push(`/office/requests?client_id=${client.id}&state=all`)
            }
          />
          <ClientDocumentsPane clientId={client.id} />
        </>
      )
    case 'returns':
      return <ClientReturnsPane clientId={client.id} />
    case 'appointments':
      return <ClientAppointmentsPane clientId={client.id} />
  }
}

export function ClientDetail({ id }: { id: string }): ReactNode {
  const t = useRegisterText()
  const shared = useClientsText()
  const common = useCommonText()
  const query = useClient(id)
  const { data } = query
  // In the address, so that it stays open from one client to the next.
  const params = useLocalSearchParams<{ tab?: string; added?: string }>()
  const tab = tabs.find((name) => name === params.tab) ?? 'info'

  return (
    <StackScreen
      width="narrow"
      title={data?.name ?? shared('client')}
      subtitle={
        data &&
        `${common(`clientKind.${data.kind}`)} · ${common(`bookType.${data.book_type}`)}`
      }
    >
      <QueryState query={query}>
        {(client) => (
          <>
            {client.archived ? (
              <ArchivedNotice client={client} />
            ) : (
              params.added === id && (
                <AddedNotice
                  client={client}
                  onDone={() => router.setParams({ added: undefined })}
                />
              )
            )}
            <Actions client={client} />
            <Tabs
              label={t('tabs.label')}
              options={tabs.map((value) => ({
                value,
                label: t(`tabs.${value}`),
              }))}
              value={tab}
              onChange={(name) => router.setParams({ tab: name })}
              className="-mt-2"
            />
            <Pane tab={tab} client={client} />
          </>
        )}
      </QueryState>
    </StackScreen>
  )
}

export function ClientDetailScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>()
  return <ClientDetail key={id} id={id} />
}
