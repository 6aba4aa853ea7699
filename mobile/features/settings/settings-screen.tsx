import { useState } from 'react'
import { View } from 'react-native'
import { changeMe } from '@portal/contract/me'
import { Row, Section } from '@/components/data'
import { StackScreen } from '@/components/layout'
import { Button, Chips } from '@/components/ui'
import { CompanyRow } from '@/features/account/company-switcher'
import { signOut } from '@/features/account/sign-out'
import { DeletionSection } from '@/features/deletion/deletion-section'
import { NotificationToggles } from '@/features/notifications/notification-toggles'
import { OfficeExportRow } from '@/features/office-export/office-export-row'
import { ReminderScheduleRow } from '@/features/reminders/reminder-schedule-row'
import { useConfirmSignOut } from '@/features/uploads'
import { useWrite } from '@/lib/api'
import {
  languageOptions,
  setLanguage,
  stacked,
  useCommonText,
  useLanguage,
} from '@/lib/i18n'
import { useProfile } from '@/lib/session'
import { NameSheet, OfficeNameSheet, PasswordSheet } from './edit-sheets'
import { useSettingsText } from './settings-text'
import { SignInsSheet } from './sign-ins-sheet'
import type { ReactNode } from 'react'
import type { RowProps } from '@/components/data/row'

function SheetRow({
  sheet: OpenSheet,
  ...row
}: RowProps & {
  sheet: (props: { onClose: () => void }) => ReactNode
}): ReactNode {
  const [open, setOpen] = useState(false)
  return (
    <>
      <Row {...row} onPress={() => setOpen(true)} />
      {open && <OpenSheet onClose={() => setOpen(false)} />}
    </>
  )
}

function LanguageChoice(): ReactNode {
  const t = useSettingsText()
  const save = useWrite(changeMe)
  return (
    <Chips
      label={t('language')}
      hint={t('languageHint')}
      options={languageOptions}
      value={useLanguage()}
      onChange={(language) => {
        setLanguage(language)
        void save.fire({ body: { language } })
      }}
    />
  )
}

function OfficeSection(): ReactNode {
  const t = useSettingsText()
  const { role, office_name } = useProfile()
  return (
    <Section icon="business-outline" title={t('office')}>
      <View className="gap-2">
        {role === 'owner' && (
          <SheetRow
            icon="business-outline"
            title={office_name}
            subtitle={t('officeName')}
            sheet={OfficeNameSheet}
          />
        )}
        <ReminderScheduleRow />
        {role === 'owner' && <OfficeExportRow />}
      </View>
    </Section>
  )
}

export function SettingsScreen(): ReactNode {
  const t = useSettingsText()
  const common = useCommonText()
  const { role, display_name, email } = useProfile()
  const mayLeave = useConfirmSignOut()

  return (
    <StackScreen title={t('title')} width="narrow">
      <Section icon="person-outline" title={t('profile')}>
        <View className="gap-2">
          <SheetRow
            icon="person-outline"
            tone="brand"
            title={display_name}
            subtitle={stacked(common(`role.${role}`), email)}
            sheet={NameSheet}
          />
          {role === 'client' && <CompanyRow />}
        </View>
        <LanguageChoice />
      </Section>
      {role !== 'client' && <OfficeSection />}
      <NotificationToggles />
      <Section icon="lock-closed-outline" title={t('security')}>
        <View className="gap-2">
          <SheetRow
            icon="key-outline"
            title={t('password.title')}
            sheet={PasswordSheet}
          />
          <SheetRow
            icon="phone-portrait-outline"
            title={t('signIns.title')}
            subtitle={t('signIns.hint')}
            sheet={SignInsSheet}
          />
          <Button
            variant="secondary"
            icon="log-out-outline"
            label={t('signOut')}
            onPress={async () => (await mayLeave()) && signOut()}
          />
        </View>
      </Section>
      <DeletionSection />
    </StackScreen>
  )
}
