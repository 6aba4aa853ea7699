import { getBy, useForm as useFormApi, useStore } from '@tanstack/react-form'
import { useRef, useState } from 'react'
import { ApiError } from '@portal/api-client'
import { check } from '@portal/contract/issues'
import { inLanguage } from '@portal/contract/refusal'
import { afterPaint } from '@/lib/device/after-paint'
import { page } from '@/lib/device/page'
import { errorMessage, useCommonText, useLanguage } from '@/lib/i18n'
import type { DeepKeys, DeepValue } from '@tanstack/react-form'
import type { z } from 'zod'

/** What every field of the kit takes. */
export interface FieldBinding<T> {
  value: T
  onChange: (value: T) => void
  onBlur: () => void
  error: string | undefined
}

/** What a form's frame needs to know. */
export interface FormStatus {
  submit: () => Promise<void>
  /** Shows the faults of these fields and says whether there are none. For a step's Next. */
  validate: (names: ReadonlyArray<string>) => boolean
  /** The faults being shown, by path: `officers.0.full_name`. */
  errors: Record<string, string>
  /** The sentence for the footer. */
  error: string | undefined
  isSubmitting: boolean
  isDirty: boolean
}

export interface Form<TValues> extends FormStatus {
  values: TValues
  /** `<TextField {...form.field('officers[0].full_name')} />` */
  field: <TName extends DeepKeys<TValues>>(
    name: TName,
  ) => FieldBinding<DeepValue<TValues, TName>>
  set: <TName extends DeepKeys<TValues>>(
    name: TName,
    value: DeepValue<TValues, TName>,
  ) => void
  reset: () => void
}

interface FormOptions<TValues, TSchema extends z.ZodType> {
  /** The contract's schema, so that form and server agree. */
  schema: TSchema
  initial: TValues
  /** Turns what was typed into the schema's input. Keep the names, so that faults find their fields. */
  toInput?: (values: TValues) => unknown
  /** What it throws is shown, beside the fields that the server names. */
  onSubmit: (value: z.output<TSchema>, values: TValues) => unknown
}

const pathOf = (name: string): string => name.replace(/\[(\d+)\]/g, '.$1')

function isWithin(path: string, name: string): boolean {
  return `${path}.`.startsWith(`${pathOf(name)}.`)
}

export function useForm<TValues extends object, TSchema extends z.ZodType>({
  schema,
  initial,
  toInput = (values) => values,
  onSubmit,
}: FormOptions<TValues, TSchema>): Form<TValues> {
  const t = useCommonText()
  const language = useLanguage()
  const [saved, setSaved] = useState(initial)
  const [revealed, setRevealed] = useState<ReadonlyArray<string>>([])
  const [attempted, setAttempted] = useState(false)
  const [failure, setFailure] = useState<unknown>()
  const asked = useRef(new Set<string>())

  const api = useFormApi({
    defaultValues: initial,
    async onSubmit({ value }) {
      const checked = check(schema, toInput(value))
      if (!checked.ok) return
      await onSubmit(checked.value, value)
      setSaved(value)
      setAttempted(false)
      setRevealed([])
    },
  })
  const values = useStore(api.store, (state) => state.values)
  const isSubmitting = useStore(api.store, (state) => state.isSubmitting)
  const isTouched = useStore(api.store, (state) => state.isTouched)

  const checked = check(schema, toInput(values))
  const faults = checked.ok ? {} : inLanguage(checked.fields, language)
  const errors = {
    ...(failure instanceof ApiError && failure.fields),
    ...Object.fromEntries(
      Object.entries(faults).filter(
        ([path]) => attempted || revealed.some((name) => isWithin(path, name)),
      ),
    ),
  }

  function footerError(): string | undefined {
    const paths = Object.keys(errors)
    // A fault without a field on screen would otherwise go unseen.
    const homeless = paths.find((path) => !asked.current.has(path))
    if (homeless !== undefined) return errors[homeless]
    if (paths.length > 0) return attempted ? t('error.fields') : undefined
    return failure === undefined ? undefined : errorMessage(failure)
  }

  const set: Form<TValues>['set'] = (name, value) => {
    setFailure(undefined)
    api.setFieldValue(name, () => value)
  }

  return {
    values,
    errors,
    get error() {
      return footerError()
    },
    isSubmitting,
    isDirty:
      isTouched &&
      !isSubmitting &&
      JSON.stringify(values) !== JSON.stringify(saved),
    set,
    field(name) {
      const value = getBy(values, name)
      asked.current.add(pathOf(name))
      return {
        value,
        onChange: (next) => set(name, next),
        // Passing through an empty field is no mistake yet.
        onBlur: () => value && setRevealed((names) => [...names, name]),
        error: errors[pathOf(name)],
      }
    },
    validate(names) {
      setRevealed((known) => [...known, ...names])
      page.revealError()
      return !Object.keys(faults).some((path) =>
        names.some((name) => isWithin(path, name)),
      )
    },
    async submit() {
      // The button shows that it is busy before the form is redrawn and sent.
      if (checked.ok) await new Promise<void>(afterPaint)
      if (api.state.isSubmitting) return
      setAttempted(true)
      setFailure(undefined)
      await api.handleSubmit().catch(setFailure)
      page.revealError()
    },
    reset() {
      api.reset()
      setSaved(initial)
      setRevealed([])
      setAttempted(false)
      setFailure(undefined)
    },
  }
}
