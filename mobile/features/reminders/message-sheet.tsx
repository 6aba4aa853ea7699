import { openURL } from 'expo-linking'
import { useState } from 'react'
import {
  getReminderMessage,
  markMessageShared,
} from '@portal/contract/reminders'
import { EmptyState, QueryState } from '@/components/data'
import { Button, Chips, Sheet, TextField } from '@/components/ui'
import { useRead, useWrite } from '@/lib/api'
import { shareText } from '@/lib/device/share'
import { toast } from '@/lib/feedback'
import { languageOptions, useCommonText } from '@/lib/i18n'
import { useRemindersText } from './reminders-text'
import { whatsAppLink } from './whatsapp-link'
import type { ReactNode } from 'react'
import type { Language, Phrase } from '@portal/contract/phrase'

interface MessageSheetProps {
  client: { id: string; name: string }
  onClose: () => void
}

/** What a client still owes, in words that can be edited and sent from another app. */
export function MessageSheet({
  client,
  onClose,
}: MessageSheetProps): ReactNode {
  const t = useRemindersText()
  const common = useCommonText()
  const params = { id: client.id }
  const message = useRead(getReminderMessage, { params })
  const markShared = useWrite(markMessageShared)
  const [language, setLanguage] = useState<Language>('tr')
  const [edited, setEdited] = useState<Partial<Phrase>>({})
  const text = edited[language] ?? message.data?.text?.[language]
  const link = text && whatsAppLink(message.data?.phone ?? null, text)

  const finish = (): Promise<void> => markShared.fire({ params }, onClose)

  return (
    <Sheet
      title={t('message.title')}
      subtitle={client.name}
      onClose={onClose}
      footer={
        text && (
          <>
            <Button
              icon="share-outline"
              label={common('share')}
              onPress={() => shareText(text).then(finish)}
            />
            {link && (
              <Button
                variant="secondary"
                icon="logo-whatsapp"
                label={t('message.whatsApp')}
                onPress={() =>
                  openURL(link).then(finish, () =>
                    toast.error(t('message.noWhatsApp')),
                  )
                }
              />
            )}
          </>
        )
      }
    >
      <QueryState query={message}>
        {() =>
          text === undefined ? (
            <EmptyState message={t('message.nothingOwed')} />
          ) : (
            <>
              <Chips
                label={t('message.language')}
                options={languageOptions}
                value={language}
                onChange={setLanguage}
              />
              <TextField
                multiline
                numberOfLines={10}
                label={t('message.text')}
                value={text}
                onChange={(words) =>
                  setEdited({ ...edited, [language]: words })
                }
              />
            </>
          )
        }
      </QueryState>
    </Sheet>
  )
}
