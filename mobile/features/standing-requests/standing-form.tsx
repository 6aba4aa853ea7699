import { View } from 'react-native'
import { standingFields } from '@portal/contract/standing-requests'
import { periodOf, shiftPeriod } from '@portal/domain/days'
import { firstSendDay } from '@portal/domain/standing-schedule'
import { goBack } from '@/components/layout'
import { Notice, NumberField, Switch, Text } from '@/components/ui'
import { toast } from '@/lib/feedback'
import { useForm } from '@/lib/form'
import { today, useCommonText, useFormat } from '@/lib/i18n'
import { useProfile } from '@/lib/session'
import { ClientPicker } from '../clients/client-picker'
import {
  AskSteps,
  CategoriesField,
  NoteField,
  ReviewLines,
  useChosenClients,
} from '../requests/form/ask-steps'
import { useSubject } from '../requests/request-looks'
import { useRequestsText } from '../requests/requests-text'
import { useRuleWords, useStandingText } from './standing-text'
import type { ReactNode } from 'react'
import type { StandingFields } from '@portal/contract/standing-requests'

type Values = Omit<StandingFields, 'send_day' | 'due_day'> &
  Record<'send_day' | 'due_day', number | null>

interface StandingFormProps {
  initial: Values
  isNew: boolean
  save: (body: StandingFields) => Promise<unknown>
}

export function StandingForm({
  initial,
  isNew,
  save,
}: StandingFormProps): ReactNode {
  const t = useStandingText()
  const requests = useRequestsText()
  const common = useCommonText()
  const format = useFormat()
  const subject = useSubject()
  const ruleWords = useRuleWords()
  const isOwner = useProfile().role === 'owner'
  const form = useForm({
    schema: standingFields,
    initial,
    async onSubmit(body) {
      await save(body)
      toast.show(t('saved'))
      goBack()
    },
  })
  const { all_clients, client_ids, categories, note } = form.values
  const chosen = useChosenClients(client_ids)
  const clients = all_clients ? t('everyClient') : chosen
  const rule = standingFields.safeParse(form.values).data
  const monthBefore = (day: string): string =>
    format.period(shiftPeriod(periodOf(day), -1))
  const first = rule && (rule.send_now ? today() : firstSendDay(rule, today()))

  const everyClient = (isOwner || all_clients) && (
    <Switch
      label={t('everyClient')}
      hint={t('everyClientHint')}
      {...form.field('all_clients')}
    />
  )

  return (
    <AskSteps
      title={t('one')}
      subtitle={clients}
      form={form}
      submitLabel={common('save')}
      clientsKnown={!isNew}
      who={
        all_clients ? (
          <View className="px-4 pt-1">{everyClient}</View>
        ) : (
          <ClientPicker
            header={everyClient}
            value={client_ids}
            onChange={(ids) => form.set('client_ids', ids)}
          />
        )
      }
      what={
        <>
          <CategoriesField {...form.field('categories')} />
          <View className="gap-1.5">
            <View className="flex-row gap-3">
              {(['send_day', 'due_day'] as const).map((name) => (
                <NumberField
                  key={name}
                  className="flex-1"
                  maxLength={2}
                  label={t(name === 'send_day' ? 'sendDay' : 'dueDay')}
                  {...form.field(name)}
                />
              ))}
            </View>
            <Text variant="small" tone="quiet">
              {t('daysHint')}
            </Text>
          </View>
          <NoteField {...form.field('note')} />
          {isNew && (
            <Switch
              label={t('sendNow', { period: monthBefore(today()) })}
              hint={t('sendNowHint')}
              {...form.field('send_now')}
            />
          )}
        </>
      }
      review={
        <>
          <ReviewLines
            lines={[
              [requests('label.clients'), clients],
              [requests('label.categories'), subject(categories)],
              [t('schedule'), rule && ruleWords(rule)],
              [requests('label.note'), note.trim()],
            ]}
          />
          {isNew && first && (
            <Notice
              message={t(first === today() ? 'firstNow' : 'first', {
                day: format.day(first),
                period: monthBefore(first),
              })}
            />
          )}
        </>
      }
    />
  )
}
