import { useState } from 'react'
import { View } from 'react-native'
import { markReturns } from '@portal/contract/return-marking'
import { FormSheet } from '@/components/layout'
import { Button, Notice, Text } from '@/components/ui'
import { useWrite } from '@/lib/api'
import { toast } from '@/lib/feedback'
import { useForm } from '@/lib/form'
import { today, useCommonText } from '@/lib/i18n'
import { toMarking } from './cell-form'
import { useCellText } from './cell-text'
import { MarkingFields } from './marking-fields'
import { staleCellsOf, useUndo } from './use-undo'
import type { ReactNode } from 'react'
import type { MarkingValues } from './cell-form'
import type { CellSelection } from './use-cell-selection'

function MarkManySheet({
  selection,
  onClose,
}: {
  selection: CellSelection
  onClose: () => void
}): ReactNode {
  const t = useCellText()
  const write = useWrite(markReturns)
  const { announce } = useUndo()
  const [leftOut, setLeftOut] = useState(0)
  const cells = [...selection.cells.values()]
  const initial: MarkingValues = { status: 'filed', filed_at: today() }
  const form = useForm({
    schema: markReturns.body,
    initial,
    toInput: (values) => ({ ...toMarking(values), cells }),
    async onSubmit(body) {
      try {
        const { change_id } = await write.run({ body })
        announce(t(`marked.${body.status}`, { count: cells.length }), change_id)
        selection.clear()
      } catch (error) {
        const stale = staleCellsOf(error)
        if (stale.length === 0) throw error
        if (stale.length === cells.length) toast.error(t('allChanged'))
        selection.set(stale, false)
        setLeftOut(stale.length)
      }
    },
  })
  const { status } = form.values
  return (
    <FormSheet
      title={t('markMany', { count: cells.length })}
      form={form}
      submitLabel={t(`markAs.${status}`)}
      onClose={onClose}
    >
      {leftOut > 0 && (
        <Notice
          tone="bad"
          message={t('changedMeanwhile', { count: leftOut })}
        />
      )}
      <MarkingFields
        status={form.field('status')}
        filedAt={form.field('filed_at')}
      />
      {status === 'filed' ? (
        <Text tone="quiet">{t('tellsClients')}</Text>
      ) : (
        cells.some((cell) => cell.status === 'filed') && (
          <Notice tone="waiting" message={t('takesBack')} />
        )
      )}
    </FormSheet>
  )
}

/** A screen's footer while cells are selected. */
export function SelectionBar({
  selection,
}: {
  selection: CellSelection
}): ReactNode {
  const t = useCellText()
  const common = useCommonText()
  const [marking, setMarking] = useState(false)
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-2">
      <Text aria-live="polite" variant="strong" className="grow">
        {t('selected', { count: selection.cells.size })}
      </Text>
      <Button
        variant="secondary"
        size="small"
        label={common('clear')}
        onPress={selection.clear}
      />
      <Button
        size="small"
        icon="checkmark-done"
        label={t('mark')}
        onPress={() => setMarking(true)}
      />
      {marking && (
        <MarkManySheet
          selection={selection}
          onClose={() => setMarking(false)}
        />
      )}
    </View>
  )
}
