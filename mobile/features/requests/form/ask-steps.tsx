import { useState } from 'react'
import { categories } from '@portal/contract/enums'
import { Card, LabelValue } from '@/components/data'
import { StepScreen } from '@/components/layout'
import { MultiChips, TextField } from '@/components/ui'
import { useClient } from '@/features/clients/use-client'
import { categoryIcons } from '@/features/documents/category-icons'
import { useCommonText } from '@/lib/i18n'
import { useRequestsText } from '../requests-text'
import { useAskText } from './form-text'
import type { ReactNode } from 'react'
import type { Category } from '@portal/contract/enums'
import type { FieldBinding, FormStatus } from '@/lib/form'

interface AskStepsProps {
  title: string
  subtitle?: string
  form: FormStatus & { values: object }
  submitLabel: string
  /** Opens at the second step. */
  clientsKnown: boolean
  /** Scrolls itself. */
  who: ReactNode
  what: ReactNode
  review: ReactNode
}

/** Who, what, review: the frame of a single request and of a standing one. */
export function AskSteps({
  form,
  submitLabel,
  clientsKnown,
  who,
  what,
  review,
  ...screen
}: AskStepsProps): ReactNode {
  const t = useAskText()
  const [step, setStep] = useState(clientsKnown ? 1 : 0)

  function advance(): void {
    const names = step === 0 ? ['client_ids'] : Object.keys(form.values)
    if (form.validate(names)) setStep(step + 1)
  }

  return (
    <StepScreen
      {...screen}
      steps={[t('steps.who'), t('steps.what'), t('steps.review')]}
      step={step}
      onStep={setStep}
      scroll={step > 0}
      isDirty={form.isDirty}
      error={
        step === 0 && form.errors.client_ids ? t('chooseClients') : form.error
      }
      next={
        step < 2
          ? { onPress: advance }
          : {
              label: submitLabel,
              busy: form.isSubmitting,
              onPress: form.submit,
            }
      }
    >
      {[who, what, review][step]}
    </StepScreen>
  )
}

export function CategoriesField(
  field: FieldBinding<Array<Category>>,
): ReactNode {
  const t = useRequestsText()
  const common = useCommonText()
  return (
    <MultiChips
      label={t('label.categories')}
      options={categories.map((value) => ({
        value,
        icon: categoryIcons[value],
        label: common(`categories.${value}`),
      }))}
      {...field}
    />
  )
}

export function NoteField(field: FieldBinding<string>): ReactNode {
  const t = useRequestsText()
  const ask = useAskText()
  return (
    <TextField
      multiline
      optional
      label={t('label.note')}
      hint={ask('noteHint')}
      {...field}
    />
  )
}

export function ReviewLines({
  lines,
}: {
  lines: Array<[label: string, value: string | null | undefined]>
}): ReactNode {
  return (
    <Card>
      {lines.map(([label, value]) => (
        <LabelValue key={label} label={label} value={value} />
      ))}
    </Card>
  )
}

/** One client by name, several by number. */
export function useChosenClients(ids: Array<string>): string | undefined {
  const t = useRequestsText()
  const client = useClient(ids.length === 1 ? ids[0] : null)
  if (ids.length === 0) return undefined
  const name = ids.length === 1 ? client.data?.name : undefined
  return name ?? t('clients', { count: ids.length })
}
