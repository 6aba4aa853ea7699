import { router, useLocalSearchParams } from 'expo-router'
import { useState } from 'react'
import { getClient } from '@portal/contract/clients'
import { QueryState, ShortcutGrid } from '@/components/data'
import { StackScreen } from '@/components/layout'
import { Tabs } from '@/components/ui'
import { ClientAppointmentsPane } from '@/features/appointments/client-appointments-pane'
import { useClientsText } from '@/features/clients/clients-text'
import { ClientDocumentsPane } from '@/features/documents/client-documents-pane'
import { openUploadSheet } from '@/features/uploads'
import { useRead } from '@/lib/api'
import { useCommonText } from '@/lib/i18n'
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
  switch (tab) {
    case 'info':
      return (
        <>
          <ClientInfo client={client} />
          {!client.archived && <ArchiveButton client={client} />}
        </>
      )
    case 'documents':
      return <ClientDocumentsPane clientId={client.id} />
    case 'appointments':
      return <ClientAppointmentsPane clientId={client.id} />
  }
}

export function ClientDetail({ id }: { id: string }): ReactNode {
  const t = useRegisterText()
  const shared = useClientsText()
  const common = useCommonText()
  const query = useRead(getClient, { params: { id } })
  const { data } = query
  const asked = useLocalSearchParams<{ tab?: string }>().tab
  const [tab, setTab] = useState(tabs.find((name) => name === asked) ?? 'info')

  return (
    <StackScreen
      title={data?.name ?? shared('client')}
      subtitle={
        data &&
        `${common(`clientKind.${data.kind}`)} · ${common(`bookType.${data.book_type}`)}`
      }
    >
      <QueryState query={query}>
        {(client) => (
          <>
            {client.archived && <ArchivedNotice client={client} />}
            <Actions client={client} />
            <Tabs
              label={t('tabs.label')}
              options={tabs.map((value) => ({
                value,
                label: t(`tabs.${value}`),
              }))}
              value={tab}
              onChange={setTab}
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
