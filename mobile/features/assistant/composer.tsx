import { Platform, View } from 'react-native'
import { useIsWide } from '@/components/layout'
import { IconButton, TextField } from '@/components/ui'
import { useCommonText } from '@/lib/i18n'
import { typeScale } from '@/lib/theme/tokens'
import { useAssistantText } from './assistant-text'
import type { ReactNode } from 'react'
import type { TextInputKeyPressEvent } from 'react-native'

const MAX_ROWS = 5
const PADDING = 24

interface ComposerProps {
  text: string
  onChange: (text: string) => void
  onSend: () => void
  /** For office users, who may enter invoices. */
  onAttach?: () => void
  busy: boolean
}

export function Composer({
  text,
  onChange,
  onSend,
  onAttach,
  busy,
}: ComposerProps): ReactNode {
  const t = useAssistantText()
  const common = useCommonText()
  const atDesk = useIsWide() && Platform.OS === 'web'
  const canSend = text.trim() !== '' && !busy
  const rows = text.split('\n', MAX_ROWS).length
  const height = rows * typeScale.input[1] + PADDING

  function sendOnEnter(event: TextInputKeyPressEvent): void {
    const { key, shiftKey, isComposing } = event.nativeEvent as KeyboardEvent
    if (key !== 'Enter' || shiftKey || isComposing) return
    event.preventDefault()
    if (canSend) onSend()
  }

  return (
    <View className="flex-row items-end gap-2">
      {onAttach && (
        <IconButton
          icon="camera-outline"
          className="-ml-2 mb-0.5"
          label={t('attach')}
          disabled={busy}
          onPress={onAttach}
        />
      )}
      <TextField
        hideLabel
        multiline
        className="flex-1"
        style={{ minHeight: height, height }}
        label={t('message')}
        placeholder={t(onAttach ? 'placeholder.office' : 'placeholder.client')}
        value={text}
        onChange={onChange}
        onKeyPress={atDesk ? sendOnEnter : undefined}
      />
      <IconButton
        icon="arrow-up"
        tone="inverse"
        className="mb-0.5 bg-brand"
        label={common('send')}
        disabled={!canSend}
        onPress={onSend}
      />
    </View>
  )
}
