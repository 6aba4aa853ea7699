import { router, useLocalSearchParams } from 'expo-router'
import { useState } from 'react'
import { View } from 'react-native'
import { getClient } from '@portal/contract/clients'
import { exportInvoices, listInvoices } from '@portal/contract/invoices'
import { sheetMediaTypes } from '@portal/contract/sheets'
import { portableName } from '@portal/domain/file-names'
import { EmptyState } from '@/components/data'
import { PagedList } from '@/components/data/paged-list'
import { StackScreen, useIsWide } from '@/components/layout'
import { Button, IconButton, PeriodField } from '@/components/ui'
import { ClientField } from '@/features/clients/client-field'
import { usePagedRead } from '@/lib/api'
import { saveFile } from '@/lib/device/share'
import { useApi } from '@/lib/session'
import { cn } from '@/lib/theme/cn'
import { InvoiceCorrection, NewInvoice } from './invoice-editor'
import { InvoiceHeadings, InvoiceRow } from './invoice-row'
import { useInvoicesText } from './invoices-text'
import type { ReactNode } from 'react'
import type { Invoice } from '@portal/contract/invoices'

export function InvoicesScreen(): ReactNode {
  const t = useInvoicesText()
  const api = useApi()
  const isWide = useIsWide()
  const { client_id = '' } = useLocalSearchParams<{ client_id?: string }>()
  const [period, setPeriod] = useState('')
  const [editing, setEditing] = useState<Invoice | 'new' | null>(null)
  const query = { client_id, period: period || undefined }
  const invoices = usePagedRead(
    listInvoices,
    { query },
    { enabled: client_id !== '', keepPrevious: false },
  )
  const hasRows = invoices.items.length > 0
  const close = (): void => setEditing(null)

  async function exportSheet(): Promise<void> {
    const [bytes, client] = await Promise.all([
      api.call(exportInvoices, { query }),
      api.call(getClient, { params: { id: client_id } }),
    ])
    const stem = portableName(`${t('title')} ${period} ${client.name}`, 120)
    const name = `${stem.replace(/ +/g, ' ')}.xlsx`
    await saveFile({ name, mime: sheetMediaTypes.xlsx, bytes })
  }

  return (
    <StackScreen
      title={t('title')}
      scroll={false}
      add={
        client_id
          ? { label: t('add'), onPress: () => setEditing('new') }
          : undefined
      }
      actions={
        <>
          {hasRows && (
            <IconButton
              icon="download-outline"
              label={t('export')}
              onPress={exportSheet}
            />
          )}
          <Button
            variant="ghost"
            size="small"
            icon="chatbubbles-outline"
            label={t('bulk')}
            onPress={() => router.navigate('/office/assistant')}
          />
        </>
      }
    >
      <PagedList
        query={client_id ? invoices : { ...invoices, data: [] }}
        flush={isWide}
        header={
          <>
            <View className={cn('gap-3', isWide && 'flex-row')}>
              <View className={cn(isWide && 'flex-1')}>
                <ClientField
                  label={t('client')}
                  value={client_id || null}
                  onChange={(id) => router.setParams({ client_id: id ?? '' })}
                />
              </View>
              <PeriodField
                optional
                className={cn(isWide && 'w-64')}
                label={t('month')}
                placeholder={t('allMonths')}
                value={period}
                onChange={setPeriod}
              />
            </View>
            {hasRows && <InvoiceHeadings />}
          </>
        }
        empty={
          <EmptyState
            icon="receipt-outline"
            message={t(client_id ? 'none' : 'chooseClient')}
          />
        }
        renderItem={(invoice: Invoice) => (
          <InvoiceRow values={invoice} onPress={() => setEditing(invoice)} />
        )}
      />
      {editing === 'new' && <NewInvoice clientId={client_id} onClose={close} />}
      {editing && editing !== 'new' && (
        <InvoiceCorrection invoice={editing} onClose={close} />
      )}
    </StackScreen>
  )
}
