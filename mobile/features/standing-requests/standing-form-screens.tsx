import { useLocalSearchParams } from 'expo-router'
import {
  createStandingRequest,
  getStandingRequest,
  replaceStandingRequest,
} from '@portal/contract/standing-requests'
import { QueryState } from '@/components/data'
import { StackScreen } from '@/components/layout'
import { useRead, useWrite } from '@/lib/api'
import { StandingForm } from './standing-form'
import { useStandingText } from './standing-text'
import type { ReactNode } from 'react'

export function NewStandingScreen(): ReactNode {
  const create = useWrite(createStandingRequest)
  return (
    <StandingForm
      isNew
      save={(body) => create.run({ body })}
      initial={{
        all_clients: false,
        client_ids: [],
        categories: ['receipt', 'invoice', 'bank_slip'],
        send_day: 1,
        due_day: 10,
        note: '',
        active: true,
        send_now: false,
      }}
    />
  )
}

export function EditStandingScreen(): ReactNode {
  const t = useStandingText()
  const params = { id: useLocalSearchParams<{ id: string }>().id }
  const standing = useRead(getStandingRequest, { params })
  const replace = useWrite(replaceStandingRequest)
  return standing.data ? (
    <StandingForm
      isNew={false}
      initial={{ ...standing.data, send_now: false }}
      save={(body) => replace.run({ params, body })}
    />
  ) : (
    <StackScreen title={t('one')} width="narrow">
      <QueryState query={standing} />
    </StackScreen>
  )
}
