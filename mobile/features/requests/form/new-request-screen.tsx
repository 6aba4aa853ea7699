import { router, useLocalSearchParams } from 'expo-router'
import { categories } from '@portal/contract/enums'
import { period as periodField } from '@portal/contract/fields'
import { createRequests, newRequests } from '@portal/contract/requests'
import { goBack } from '@/components/layout'
import { DateField, Notice, PeriodField } from '@/components/ui'
import { useWrite } from '@/lib/api'
import { toast } from '@/lib/feedback'
import { useForm } from '@/lib/form'
import { lastMonth, today, useFormat } from '@/lib/i18n'
import { ClientPicker } from '../../clients/client-picker'
import { useSubject } from '../request-looks'
import { useRequestsText } from '../requests-text'
import {
  AskSteps,
  CategoriesField,
  NoteField,
  ReviewLines,
  useChosenClients,
} from './ask-steps'
import { useAskText } from './form-text'
import type { ReactNode } from 'react'

/** `client_id`, `category` and `period` in the address fill the form in. */
export function NewRequestScreen(): ReactNode {
  const t = useRequestsText()
  const ask = useAskText()
  const format = useFormat()
  const subject = useSubject()
  const given = useLocalSearchParams<{
    client_id?: string
    category?: string
    period?: string
  }>()
  const create = useWrite(createRequests)
  const form = useForm({
    schema: newRequests,
    initial: {
      client_ids: given.client_id ? [given.client_id] : [],
      categories: categories.filter((each) => each === given.category),
      period: periodField.safeParse(given.period).data ?? lastMonth(),
      due_date: '',
      note: '',
    },
    toInput: (values) => ({
      ...values,
      period: values.period || null,
      due_date: values.due_date || null,
    }),
    async onSubmit(body) {
      const { batch_id, items } = await create.run({ body })
      toast.show(ask('sent', { count: items.length }))
      if (body.client_ids.length === 1) goBack()
      else router.replace(`/office/requests/batches/${batch_id}`)
    },
  })
  const { client_ids, period, due_date, note } = form.values
  const clients = useChosenClients(client_ids)
  const isPast = due_date !== '' && due_date < today()
  const count = client_ids.length * form.values.categories.length

  return (
    <AskSteps
      title={t('add')}
      subtitle={clients}
      form={form}
      submitLabel={ask('send')}
      clientsKnown={Boolean(given.client_id)}
      who={
        <ClientPicker
          value={client_ids}
          onChange={(ids) => form.set('client_ids', ids)}
        />
      }
      what={
        <>
          <CategoriesField {...form.field('categories')} />
          <PeriodField
            optional
            label={t('label.period')}
            hint={ask(period ? 'periodHint' : 'noPeriod')}
            {...form.field('period')}
          />
          <DateField
            optional
            label={t('label.dueDate')}
            hint={ask(isPast ? 'duePast' : due_date ? 'dueHint' : 'noDue')}
            min={today()}
            {...form.field('due_date')}
          />
          <NoteField {...form.field('note')} />
        </>
      }
      review={
        <>
          <ReviewLines
            lines={[
              [t('label.clients'), clients],
              [t('label.categories'), subject(form.values.categories)],
              [t('label.period'), period && format.period(period)],
              [t('label.dueDate'), due_date && format.day(due_date)],
              [t('label.note'), note.trim()],
            ]}
          />
          <Notice message={ask('willSend', { count })} />
        </>
      }
    />
  )
}
