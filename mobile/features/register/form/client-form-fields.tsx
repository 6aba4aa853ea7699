import { bookTypes, clientKinds } from '@portal/contract/enums'
import { dotNaceCode } from '@portal/domain/nace'
import { Grid, Section } from '@/components/data'
import { Chips, PeriodField, Select, TextField } from '@/components/ui'
import { useCommonText } from '@/lib/i18n'
import { useRegisterText } from '../register-text'
import { useFormText } from './form-text'
import { OfficerFields } from './officer-fields'
import { TaxNumberField } from './tax-number-field'
import { TaxOfficeField } from './tax-office-field'
import type { ReactNode } from 'react'
import type { ClientKind } from '@portal/contract/enums'
import type { Form } from '@/lib/form'
import type { ClientFormValues } from './client-form-values'

interface ClientFormFieldsProps {
  form: Form<ClientFormValues>
  onKind?: (kind: ClientKind) => void
}

export function ClientFormFields({
  form,
  onKind,
}: ClientFormFieldsProps): ReactNode {
  const t = useFormText()
  const register = useRegisterText()
  const common = useCommonText()
  const isPerson = form.values.kind === 'person'
  return (
    <>
      <Section icon="id-card-outline" title={t('identity')}>
        <Chips
          label={register('field.kind')}
          options={clientKinds.map((value) => ({
            value,
            label: common(`clientKind.${value}`),
          }))}
          value={form.values.kind}
          onChange={(kind) => {
            onKind?.(kind)
            form.set('kind', kind)
          }}
        />
        <TextField
          {...form.field('name')}
          kind="name"
          label={register(isPerson ? 'personName' : 'field.name')}
        />
        <Grid columns={1} wideColumns={2}>
          {isPerson && <TaxNumberField form={form} name="national_id" />}
          <TaxNumberField form={form} name="tax_no" optional={isPerson} />
        </Grid>
      </Section>
      <Section icon="document-text-outline" title={register('taxDetails')}>
        <Grid columns={1} wideColumns={2}>
          <TaxOfficeField {...form.field('tax_office')} />
          <TextField
            {...form.field('nace_code')}
            optional
            kind="digits"
            label={register('field.nace_code')}
            hint={t('naceHint')}
            // The keypad has no dot, so the dots come and go by themselves.
            onChange={(text) =>
              form.set('nace_code', dotNaceCode(text.replace(/\D/g, '')))
            }
          />
          <Select
            {...form.field('book_type')}
            label={register('field.book_type')}
            options={bookTypes.map((value) => ({
              value,
              label: common(`bookType.${value}`),
            }))}
          />
          <PeriodField
            {...form.field('track_from')}
            label={register('field.track_from')}
            hint={t('trackHint')}
          />
        </Grid>
      </Section>
      <Section icon="call-outline" title={register('contact')}>
        <Grid columns={1} wideColumns={2}>
          <TextField
            {...form.field('phone')}
            optional
            kind="phone"
            label={register('field.phone')}
          />
          <TextField
            {...form.field('email')}
            optional
            kind="email"
            autoComplete="off"
            label={register('field.email')}
            hint={t('emailHint')}
          />
        </Grid>
      </Section>
      <OfficerFields form={form} />
      <Section
        icon="lock-closed-outline"
        title={register('field.notes')}
        hint={register('notesHint')}
      >
        <TextField
          {...form.field('notes')}
          multiline
          hideLabel
          label={register('field.notes')}
        />
      </Section>
    </>
  )
}
