import { router } from 'expo-router'
import { View } from 'react-native'
import { sampleQuestions } from '@portal/contract/assistant'
import { Row } from '@/components/data'
import { Button, Chip, Icon, Spinner, Text } from '@/components/ui'
import { useLanguage } from '@/lib/i18n'
import { useHome } from '@/lib/session'
import { addressOf } from './answer-links'
import { useAssistantText } from './assistant-text'
import type { ReactNode } from 'react'
import type { AnswerLink, AnswerPayload } from '@portal/contract/assistant'
import type { IconName } from '@/components/ui'

interface Asks {
  onAsk: (question: string) => void
}

const toneIcons: Record<NonNullable<AnswerLink['tone']>, IconName> = {
  good: 'checkmark-circle',
  waiting: 'time-outline',
  bad: 'alert-circle',
}

export function OwnMessage({ text }: { text: string }): ReactNode {
  return (
    <View className="max-w-[85%] self-end rounded-tile rounded-br bg-brand px-3.5 py-2.5">
      <Text selectable tone="inverse" numberOfLines={8}>
        {text.replaceAll('\t', '  ')}
      </Text>
    </View>
  )
}

function Said({
  text,
  working,
}: {
  text: string
  working?: boolean
}): ReactNode {
  return (
    <View className="max-w-full flex-row gap-2 self-start rounded-tile rounded-bl bg-quiet-tint px-3.5 py-2.5">
      {working && <Spinner tone="quiet" />}
      <Text selectable className="shrink">
        {text}
      </Text>
    </View>
  )
}

export function Working({ text }: { text: string }): ReactNode {
  return <Said working text={text} />
}

function Samples({ onAsk }: Asks): ReactNode {
  const language = useLanguage()
  const side = useHome() === '/client' ? 'client' : 'office'
  return (
    <View className="flex-row flex-wrap gap-x-2">
      {sampleQuestions[side].map(({ [language]: question }) => (
        <Chip key={question} label={question} onPress={() => onAsk(question)} />
      ))}
    </View>
  )
}

export function Welcome({ onAsk }: Asks): ReactNode {
  const t = useAssistantText()
  return (
    <View className="w-[92%] gap-2">
      <Said
        text={t(useHome() === '/client' ? 'welcome.client' : 'welcome.office')}
      />
      <Samples onAsk={onAsk} />
    </View>
  )
}

function DraftsButton({
  id,
  savedFor,
}: {
  id: string
  savedFor?: string
}): ReactNode {
  const t = useAssistantText()
  const address = savedFor
    ? `/office/invoices?client_id=${savedFor}`
    : `/office/assistant/${id}`
  return (
    <Button
      size="small"
      className="self-start"
      variant={savedFor ? 'ghost' : 'tinted'}
      icon={savedFor ? 'checkmark-circle' : 'grid-outline'}
      label={t(savedFor ? 'savedSee' : 'review')}
      onPress={() => router.navigate(address)}
    />
  )
}

export function Answer({
  id,
  answer: { intent, lead, items, screen, saved_for },
  onAsk,
}: Asks & { id: string; answer: AnswerPayload }): ReactNode {
  const home = useHome()
  const open = (link: AnswerLink): void =>
    link.question
      ? onAsk(link.question)
      : router.navigate(addressOf(link, home))
  return (
    <View testID="answer" className="w-[92%] gap-2">
      <Said text={lead} />
      {items.map((item, at) => (
        <Row
          key={at}
          title={item.title}
          subtitle={item.detail}
          leading={
            item.tone && <Icon name={toneIcons[item.tone]} tone={item.tone} />
          }
          onPress={() => open(item)}
        />
      ))}
      {screen && (
        <Button
          variant="ghost"
          size="small"
          icon="arrow-forward"
          className="-mt-1 self-start"
          label={screen.title}
          onPress={() => open(screen)}
        />
      )}
      {intent === 'unknown' && <Samples onAsk={onAsk} />}
      {intent === 'invoice_drafts' && (
        <DraftsButton id={id} savedFor={saved_for} />
      )}
    </View>
  )
}
