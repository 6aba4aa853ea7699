import { useState } from 'react'
import { createExtension } from '@portal/contract/return-rules'
import { periodNowDue } from '@portal/domain/return-periods'
import { FormSheet } from '@/components/layout'
import {
  Button,
  Chips,
  DateField,
  PeriodField,
  PickerField,
  Select,
  Sheet,
  TextField,
} from '@/components/ui'
import { ClientPicker } from '@/features/clients/client-picker'
import { useWrite } from '@/lib/api'
import { toast } from '@/lib/feedback'
import { useForm } from '@/lib/form'
import { today, useCommonText } from '@/lib/i18n'
import { useReturnsText } from '../returns-text'
import { useReturnNames } from '../use-return-names'
import { useRulesText } from './rules-text'
import type { ReactNode } from 'react'
import type { TaxType } from '@portal/domain/return-periods'

const USUAL_TYPE = 'vat' as TaxType

export function ExtensionSheet({
  onClose,
}: {
  onClose: () => void
}): ReactNode {
  const t = useRulesText()
  const shared = useReturnsText()
  const common = useCommonText()
  const names = useReturnNames()
  const write = useWrite(createExtension)
  const [picking, setPicking] = useState(false)
  const form = useForm({
    schema: createExtension.body,
    initial: {
      type: USUAL_TYPE,
      period: periodNowDue(USUAL_TYPE, today()),
      due_date: '',
      note: '',
      forAll: true,
      client_ids: [] as Array<string>,
    },
    toInput: (values) => ({
      ...values,
      due_date: values.due_date || undefined,
      client_ids: values.forAll ? undefined : values.client_ids,
    }),
    async onSubmit(body) {
      await write.run({ body })
      toast.show(t('extended'))
      onClose()
    },
  })
  const clients = form.field('client_ids')
  const stopPicking = (): void => setPicking(false)

  return (
    <FormSheet title={t('addExtension')} form={form} onClose={onClose}>
      <Select
        label={shared('type')}
        options={names.typeOptions}
        value={form.values.type}
        onChange={(type) => {
          form.set('type', type)
          form.set('period', periodNowDue(type, today()))
        }}
      />
      <PeriodField
        label={shared('period')}
        hint={t('periodHint')}
        {...form.field('period')}
      />
      <DateField label={t('newDueDate')} {...form.field('due_date')} />
      <Chips
        label={t('appliesTo')}
        options={[
          { value: true, label: t('everyone') },
          { value: false, label: t('someClients') },
        ]}
        {...form.field('forAll')}
      />
      {!form.values.forAll && (
        <PickerField
          hideLabel
          label={t('someClients')}
          text={
            clients.value.length > 0
              ? t('clients', { count: clients.value.length })
              : null
          }
          error={clients.error}
          onPress={() => setPicking(true)}
        />
      )}
      <TextField
        optional
        label={t('note')}
        placeholder={t('notePlaceholder')}
        maxLength={200}
        {...form.field('note')}
      />
      <Sheet
        open={picking}
        scroll={false}
        title={t('someClients')}
        onClose={stopPicking}
        footer={<Button label={common('done')} onPress={stopPicking} />}
      >
        <ClientPicker value={clients.value} onChange={clients.onChange} />
      </Sheet>
    </FormSheet>
  )
}
