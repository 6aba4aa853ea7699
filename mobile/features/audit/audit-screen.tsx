import { router, useLocalSearchParams } from 'expo-router'
import { useState } from 'react'
import { View } from 'react-native'
import { listAuditEvents } from '@portal/contract/audit'
import { auditActions } from '@portal/contract/enums'
import { PagedList } from '@/components/data/paged-list'
import { StackScreen } from '@/components/layout'
import { Chips, Select } from '@/components/ui'
import { ClientField } from '@/features/clients/client-field'
import {
  personOption,
  useColleagues,
} from '@/features/colleagues/use-colleagues'
import { usePagedRead } from '@/lib/api'
import { useCommonText } from '@/lib/i18n'
import { halfWidth } from '@/lib/theme/large-text'
import { useAuditText } from './audit-text'
import { EventRow } from './event-row'
import type { ReactNode } from 'react'
import type { AuditAction } from '@portal/contract/enums'

type Filter = { client_id?: string; actor_id?: string }

export function AuditScreen(): ReactNode {
  const t = useAuditText()
  const common = useCommonText()
  const { client_id, actor_id } = useLocalSearchParams<Filter>()
  const [action, setAction] = useState<AuditAction>()
  const events = usePagedRead(listAuditEvents, {
    query: { client_id, actor_id, action },
  })
  const staff = useColleagues().data ?? []

  const people = staff.map(personOption)
  // A client's login is chosen from one of its rows.
  if (actor_id && !staff.some(({ id }) => id === actor_id)) {
    const own = events.items.find((event) => event.actor_id === actor_id)
    people.push({ value: actor_id, label: own?.actor_name ?? t('person') })
  }

  return (
    <StackScreen title={t('title')} subtitle={t('subtitle')} scroll={false}>
      <PagedList
        query={events}
        extraData={actor_id}
        empty={t('empty')}
        header={
          <>
            <View className="flex-row flex-wrap gap-3">
              <ClientField
                optional
                hideLabel
                placeholder={t('client')}
                value={client_id}
                onChange={(id) =>
                  router.setParams({ client_id: id ?? undefined })
                }
                className={halfWidth()}
              />
              <Select<string | null>
                hideLabel
                label={t('person')}
                options={[{ value: null, label: t('everyone') }, ...people]}
                value={actor_id ?? null}
                onChange={(id) =>
                  router.setParams({ actor_id: id ?? undefined })
                }
                className={halfWidth()}
              />
            </View>
            <Chips<AuditAction | undefined>
              filter
              label={t('kind')}
              options={[
                { value: undefined, label: common('all') },
                ...auditActions.map((value) => ({
                  value,
                  label: t(`filter.${value}`),
                })),
              ]}
              value={action}
              onChange={setAction}
            />
          </>
        }
        renderItem={(event) => (
          <EventRow
            event={event}
            onPerson={
              actor_id
                ? undefined
                : () =>
                    router.setParams({ actor_id: event.actor_id ?? undefined })
            }
          />
        )}
      />
    </StackScreen>
  )
}
