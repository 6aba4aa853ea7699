import { Platform, View } from 'react-native'
import { useIsWide } from '@/components/layout'
import { IconButton, TextField } from '@/components/ui'
import { useCommonText } from '@/lib/i18n'
import { textScale } from '@/lib/theme/text-scale'
import { typeScale } from '@/lib/theme/tokens'
import { useAssistantText } from './assistant-text'
import type { ReactNode } from 'react'
import type { TextInputKeyPressEvent } from 'react-native'

const MAX_ROWS = 5
const PADDING = 24
/** With large text it holds fewer rows, so that the thread keeps its room. */
const MAX_HEIGHT = MAX_ROWS * typeScale.input[1] + PADDING
/** A browser's text area does not grow by itself, so its wrapping is estimated. */
const ROW_LENGTH = { phone: 26, desk: 64 }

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
  const rowLength = ROW_LENGTH[atDesk ? 'desk' : 'phone'] / textScale()
  const rows = text
    .split('\n', MAX_ROWS)
    .reduce((sum, line) => sum + (Math.ceil(line.length / rowLength) || 1), 0)
  const rowHeight = typeScale.input[1] * textScale()
  const height = Math.min(rows * rowHeight + PADDING, MAX_HEIGHT)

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
        style={
          Platform.OS === 'web'
            ? { minHeight: 0, height }
            : { minHeight: 0, maxHeight: MAX_HEIGHT }
        }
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
