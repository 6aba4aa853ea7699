import { confirmDiscard, useUnsavedChanges } from '@/lib/form/unsaved-changes'
import { useCommonText } from '@/lib/i18n'
import { useIsWide } from '@/lib/theme/use-is-wide'
import { Box } from '../elements'
import { Button } from '../ui/button'
import { Notice } from '../ui/notice'
import { Sheet } from '../ui/sheet'
import { StackScreen } from './screens'
import type { ReactNode } from 'react'
import type { FormStatus } from '@/lib/form'
import type { ButtonProps } from '../ui/button'
import type { SheetProps } from '../ui/sheet'
import type { ScreenProps } from './screen-frame'

interface FooterProps {
  error?: string
  primary: ButtonProps
  secondary?: ButtonProps
}

/** The error above the buttons, for a pinned footer. */
export function FormFooter({
  error,
  primary,
  secondary,
}: FooterProps): ReactNode {
  const isWide = useIsWide()
  return (
    <>
      {error ? <Notice tone="bad" message={error} /> : null}
      <Box className="flex-row flex-wrap justify-end gap-x-3 gap-y-2">
        {secondary && (
          <Button variant="secondary" className="shrink" {...secondary} />
        )}
        <Button className={isWide ? 'min-w-40' : 'shrink grow'} {...primary} />
      </Box>
    </>
  )
}

interface FormProps {
  form: FormStatus
  /** Save, by default. */
  submitLabel?: string
  destructive?: boolean
  secondary?: ButtonProps
}

function SubmitFooter({
  form,
  submitLabel,
  destructive,
  secondary,
}: FormProps): ReactNode {
  const t = useCommonText()
  return (
    <FormFooter
      error={form.error}
      secondary={secondary}
      primary={{
        label: submitLabel ?? t('save'),
        variant: destructive ? 'destructive' : 'primary',
        busy: form.isSubmitting,
        onPress: form.submit,
      }}
    />
  )
}

/** A form with a pinned footer. It asks before unsaved changes are left. */
export function FormScreen(
  props: FormProps & Omit<ScreenProps, 'footer' | 'add'>,
): ReactNode {
  useUnsavedChanges(props.form.isDirty)
  return (
    <StackScreen
      width="narrow"
      {...props}
      footer={<SubmitFooter {...props} />}
    />
  )
}

/** A short form in a sheet. Mount it when it opens, so that it starts afresh. */
export function FormSheet(
  props: FormProps & Omit<SheetProps, 'footer'>,
): ReactNode {
  async function close(): Promise<void> {
    if (!props.form.isDirty || (await confirmDiscard())) props.onClose()
  }
  return (
    <Sheet
      {...props}
      onClose={() => void close()}
      footer={<SubmitFooter {...props} />}
    />
  )
}
