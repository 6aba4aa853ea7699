import { useState } from 'react'
import { View } from 'react-native'
import { setObligations } from '@portal/contract/return-rules'
import { FREQUENCIES_OF, taxTypes } from '@portal/domain/return-periods'
import { Card } from '@/components/data'
import { FormSheet } from '@/components/layout'
import { Button, Chips, IconButton, PeriodField, Select } from '@/components/ui'
import { useWrite } from '@/lib/api'
import { toast } from '@/lib/feedback'
import { useForm } from '@/lib/form'
import { useCommonText } from '@/lib/i18n'
import { useReturnsText } from '../returns-text'
import { useReturnNames } from '../use-return-names'
import { useRulesText } from './rules-text'
import type { ReactNode } from 'react'
import type { Obligation, TaxType } from '@portal/domain/return-periods'
import type { Form } from '@/lib/form'

interface Values {
  items: Array<Obligation>
}

const usual = (type: TaxType): Obligation => ({
  type,
  frequency: FREQUENCIES_OF[type][0],
  starts: null,
  ends: null,
})

function ObligationFields({
  form,
  item,
  index,
}: {
  form: Form<Values>
  item: Obligation
  index: number
}): ReactNode {
  const t = useRulesText()
  const shared = useReturnsText()
  const names = useReturnNames()
  const { items } = form.values
  const frequencies = FREQUENCIES_OF[item.type]
  const periodField = (
    name: 'starts' | 'ends',
    placeholder: string,
  ): ReactNode => (
    <PeriodField
      optional
      label={t(name)}
      placeholder={placeholder}
      className="min-w-48 flex-1"
      {...form.field(`items[${index}].${name}`)}
      onChange={(period) => form.set(`items[${index}].${name}`, period || null)}
    />
  )
  return (
    <Card className="p-3">
      <View className="flex-row items-center gap-1">
        <Select
          hideLabel
          label={shared('type')}
          options={names.typeOptions}
          value={item.type}
          onChange={(type) =>
            form.set(`items[${index}]`, {
              ...item,
              type,
              frequency: usual(type).frequency,
            })
          }
          className="flex-1"
        />
        <IconButton
          icon="trash-outline"
          tone="quiet"
          label={t('removeObligation', { name: names.type(item.type) })}
          onPress={() =>
            form.set(
              'items',
              items.filter((other) => other !== item),
            )
          }
        />
      </View>
      {frequencies.length > 1 && (
        <Chips
          hideLabel
          label={t('howOften')}
          options={frequencies.map((value) => ({
            value,
            label: t(`frequency.${value}`),
          }))}
          {...form.field(`items[${index}].frequency`)}
        />
      )}
      <View className="flex-row flex-wrap gap-3">
        {periodField('starts', t('fromTheStart'))}
        {periodField('ends', t('goesOn'))}
      </View>
    </Card>
  )
}

interface ObligationsSheetProps {
  clientId: string
  current: Values & { revision: string }
  onClose: () => void
}

export function ObligationsSheet({
  clientId,
  current,
  onClose,
}: ObligationsSheetProps): ReactNode {
  const t = useRulesText()
  const common = useCommonText()
  const write = useWrite(setObligations)
  const [{ revision, initial }] = useState({
    revision: current.revision,
    initial: {
      items: current.items.length > 0 ? current.items : [usual('vat')],
    },
  })
  const form = useForm({
    schema: setObligations.body,
    initial,
    async onSubmit({ items }) {
      await write.run({ params: { id: clientId }, body: { items, revision } })
      toast.show(common('saved'))
      onClose()
    },
  })
  const { items } = form.values
  const unused = taxTypes.find(
    (type) => !items.some((item) => item.type === type),
  )
  return (
    <FormSheet
      title={t('obligations')}
      subtitle={t('obligationsHint')}
      form={form}
      onClose={onClose}
    >
      {items.map((item, index) => (
        <ObligationFields key={index} {...{ form, item, index }} />
      ))}
      <Button
        variant="tinted"
        size="small"
        icon="add"
        label={t('addObligation')}
        onPress={() => form.set('items', [...items, usual(unused ?? 'vat')])}
      />
    </FormSheet>
  )
}
