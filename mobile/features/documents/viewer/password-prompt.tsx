import { useState } from 'react'
import { Card } from '@/components/data'
import { Button, Icon, Text, TextField } from '@/components/ui'
import { useViewerText } from './viewer-text'
import type { ReactNode } from 'react'

export function PasswordPrompt({
  wasWrong,
  onSubmit,
}: {
  wasWrong: boolean
  onSubmit: (password: string) => void
}): ReactNode {
  const t = useViewerText()
  const [password, setPassword] = useState('')
  return (
    <Card>
      <Icon name="lock-closed-outline" size={28} tone="quiet" />
      <Text>{t('locked')}</Text>
      <TextField
        secureTextEntry
        autoComplete="off"
        autoCapitalize="none"
        label={t('password')}
        value={password}
        error={wasWrong ? t('wrongPassword') : undefined}
        onChange={setPassword}
        onSubmitEditing={() => onSubmit(password)}
      />
      <Button
        label={t('unlock')}
        disabled={!password}
        onPress={() => onSubmit(password)}
      />
    </Card>
  )
}
