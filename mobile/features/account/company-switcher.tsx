import { router, useLocalSearchParams } from 'expo-router'
import { useEffect, useEffectEvent, useState } from 'react'
import { View } from 'react-native'
import { switchCompany } from '@portal/contract/auth'
import { listCompanies } from '@portal/contract/me'
import { QueryState, Row } from '@/components/data'
import { Badge, Button, IconButton, Sheet } from '@/components/ui'
import { useConfirmSignOut } from '@/features/uploads'
import { useRead, useWrite } from '@/lib/api'
import { defineText } from '@/lib/i18n'
import { useProfile } from '@/lib/session'
import { replaceSignIn } from './sign-out'
import type { ReactNode } from 'react'

const useText = defineText('companies', {
  en: {
    title: 'Your companies',
    switch: 'Switch company',
    others_one: 'Check your other company',
    others_other: 'Check your other companies',
    open: 'Open now',
    add: 'Add a company by invite',
    hint: 'Switch company, or add one',
  },
  tr: {
    title: 'Firmalarınız',
    switch: 'Firma değiştir',
    others_one: 'Diğer firmaya geç',
    others_other: 'Diğer firmalara geç',
    open: 'Şu an açık',
    add: 'Davetle firma ekle',
    hint: 'Firma değiştirin ya da ekleyin',
  },
})

function useSwitchCompany(): (clientId: string) => Promise<void> {
  const change = useWrite(switchCompany, { refresh: false })
  const mayLeave = useConfirmSignOut()
  return async (client_id) => {
    if (!(await mayLeave('switch'))) return
    await change.fire({ body: { client_id } }, (signedIn) => {
      replaceSignIn(signedIn)
      router.replace('/client')
    })
  }
}

/** Opens the company that a link names, if this login holds it. */
export function useLinkedCompany(): void {
  const { company } = useLocalSearchParams<{ company?: string }>()
  const { client_id: openId } = useProfile()
  const companies = useRead(listCompanies, {}).data?.items ?? []
  const linked = companies.find(({ id }) => id === company)?.id
  const switchTo = useSwitchCompany()
  const follow = useEffectEvent((clientId: string) => {
    // Left in the address, it would undo the next switch by hand.
    router.setParams({ company: undefined })
    if (clientId !== openId) void switchTo(clientId)
  })
  useEffect(() => {
    if (linked) follow(linked)
  }, [linked])
}

function CompanySheet({ onClose }: { onClose: () => void }): ReactNode {
  const t = useText()
  const { client_id: openId } = useProfile()
  const companies = useRead(listCompanies, {})
  const switchTo = useSwitchCompany()
  const mayLeave = useConfirmSignOut()

  async function add(): Promise<void> {
    if (!(await mayLeave('switch'))) return
    onClose()
    router.push('/invite')
  }

  return (
    <Sheet title={t('title')} onClose={onClose}>
      <QueryState query={companies}>
        {({ items }) => (
          <View className="gap-2">
            {items.map(({ id, name }) => (
              <Row
                key={id}
                icon="storefront-outline"
                title={name}
                selected={id === openId}
                badges={
                  id === openId && <Badge tone="brand" label={t('open')} />
                }
                onPress={() => (id === openId ? onClose() : switchTo(id))}
              />
            ))}
          </View>
        )}
      </QueryState>
      <Button variant="secondary" icon="add" label={t('add')} onPress={add} />
    </Sheet>
  )
}

/** For a client's home. Nothing for a login with one company. */
export function CompanySwitcher({
  labelled,
}: {
  labelled?: boolean
}): ReactNode {
  const t = useText()
  const companies = useRead(listCompanies, {}).data?.items ?? []
  const [open, setOpen] = useState(false)
  if (companies.length < 2) return null
  return (
    <>
      {labelled ? (
        <Button
          variant="tinted"
          size="small"
          icon="swap-horizontal"
          label={t('others', { count: companies.length - 1 })}
          onPress={() => setOpen(true)}
        />
      ) : (
        <IconButton
          icon="swap-horizontal"
          label={t('switch')}
          onPress={() => setOpen(true)}
        />
      )}
      {open && <CompanySheet onClose={() => setOpen(false)} />}
    </>
  )
}

/** For a client's settings. */
export function CompanyRow(): ReactNode {
  const t = useText()
  const { client_name } = useProfile()
  const [open, setOpen] = useState(false)
  return (
    <>
      <Row
        icon="storefront-outline"
        title={client_name ?? t('title')}
        subtitle={t('hint')}
        onPress={() => setOpen(true)}
      />
      {open && <CompanySheet onClose={() => setOpen(false)} />}
    </>
  )
}
