import { useState } from 'react'
import { View } from 'react-native'
import { setReturn } from '@portal/contract/return-marking'
import { getReturn } from '@portal/contract/returns'
import { ErrorState } from '@/components/data'
import { FormSheet } from '@/components/layout'
import { DateField, Notice, Text, TextField } from '@/components/ui'
import { useScrim } from '@/components/ui/use-scrim'
import { useRead, useWrite } from '@/lib/api'
import { useForm } from '@/lib/form'
import { dotted, today, useCommonText, useFormat } from '@/lib/i18n'
import { StandingBadge, useDateLine } from '../standing'
import { useReturnNames } from '../use-return-names'
import { CellFiles } from './cell-files'
import { initialValues, toCellInput } from './cell-form'
import { CellHistory } from './cell-history'
import { useCellText } from './cell-text'
import { MarkingFields } from './marking-fields'
import { staleCellsOf, useUndo } from './use-undo'
import type { ReactNode } from 'react'
import type { Cell } from '@portal/contract/returns'
import type { Scrim } from '@/components/ui/use-scrim'

export type OpenedCell = Cell & { client_name: string; months?: number }

interface CellSheetProps {
  cell: OpenedCell
  onClose: () => void
}

interface CellFormProps extends CellSheetProps {
  scrim: Scrim
  onChanged: (cell: Cell) => void
}

function CellForm({
  cell,
  scrim,
  onClose,
  onChanged,
}: CellFormProps): ReactNode {
  const t = useCellText()
  const common = useCommonText()
  const format = useFormat()
  const dateLine = useDateLine()
  const names = useReturnNames()
  const params = { id: cell.id }
  const detail = useRead(getReturn, { params })
  const write = useWrite(setReturn)
  const { announce } = useUndo()
  const [initial] = useState(() => initialValues(cell, today()))
  const [version, setVersion] = useState(cell.version)
  const current =
    detail.data && detail.data.version >= cell.version ? detail.data : cell

  const form = useForm({
    schema: setReturn.body,
    initial,
    toInput: (values) => toCellInput(values, initial),
    async onSubmit(body) {
      try {
        const { change_id } = await write.run({
          params,
          body: { ...body, version },
        })
        announce(
          body.status === current.status
            ? common('saved')
            : t(`marked.${body.status}`, { count: 1 }),
          change_id,
        )
        onClose()
      } catch (error) {
        // The sheet now shows the current state, so a second tap is a deliberate one.
        setVersion(staleCellsOf(error)[0]?.version ?? version)
        throw error
      }
    },
  })
  function takeFileChange(changed: Cell): void {
    if (
      JSON.stringify(initialValues(changed, today())) ===
      JSON.stringify(initial)
    )
      setVersion(changed.version)
    else onChanged(changed)
  }

  const { status, amount } = form.values
  const wasFiled = current.status === 'filed'

  return (
    <FormSheet
      title={names.title(current)}
      subtitle={cell.client_name}
      form={form}
      scrim={scrim}
      submitLabel={
        status === current.status ? undefined : t(`markAs.${status}`)
      }
      onClose={onClose}
    >
      <View className="flex-row flex-wrap items-center gap-2">
        <StandingBadge cell={current} />
        <Text variant="small" tone="quiet">
          {dotted(
            dateLine(current),
            current.amount && format.money(current.amount),
          )}
        </Text>
      </View>
      <MarkingFields
        status={form.field('status')}
        filedAt={form.field('filed_at')}
      />
      {status === 'filed' && (
        <TextField
          optional
          kind="decimal"
          label={t('amount')}
          hint={t('amountHint')}
          maxLength={24}
          onSubmitEditing={() => void form.submit()}
          {...form.field('amount')}
        />
      )}
      {status === 'filed' && amount !== '' && (
        <DateField optional label={t('payBy')} {...form.field('pay_by')} />
      )}
      {status !== 'filed' && wasFiled && (
        <Notice tone="waiting" message={t('takesBack')} />
      )}
      {wasFiled && detail.data && (
        <CellFiles
          cell={detail.data}
          onChanged={takeFileChange}
          onLeave={onClose}
        />
      )}
      {wasFiled && !detail.data && detail.error && (
        <ErrorState error={detail.error} onRetry={detail.refetch} />
      )}
      <CellHistory entries={detail.data?.history ?? []} />
    </FormSheet>
  )
}

/** Sets one cell. An attached slip can change the figures, so the form then starts afresh. */
export function CellSheet({ cell, onClose }: CellSheetProps): ReactNode {
  const [base, setBase] = useState(cell)
  const scrim = useScrim()
  if (!scrim.isPainted) return null
  return (
    <CellForm
      key={base.version}
      cell={base}
      scrim={scrim}
      onClose={onClose}
      onChanged={(changed) => setBase({ ...cell, ...changed })}
    />
  )
}
