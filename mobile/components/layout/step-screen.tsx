import { useIsFocused } from 'expo-router'
import { StatusBar } from 'expo-status-bar'
import { View } from 'react-native'
import { useUnsavedChanges } from '@/lib/form/unsaved-changes'
import { useCommonText } from '@/lib/i18n'
import { cn } from '@/lib/theme/cn'
import { isTextLarge } from '@/lib/theme/large-text'
import { Box } from '../elements'
import { useKitText } from '../kit-text'
import { Icon } from '../ui/icon'
import { Text } from '../ui/text'
import { FormFooter } from './form-frames'
import { ScreenFrame } from './screen-frame'
import { ScreenHeader } from './screens'
import { goBack } from './go-back'
import type { ReactNode } from 'react'
import type { ButtonProps } from '../ui/button'
import type { ScreenProps } from './screen-frame'

interface Steps {
  /** Their titles. */
  steps: ReadonlyArray<string>
  /** From 0. */
  step: number
}

function StepMarks({ steps, step }: Steps): ReactNode {
  const t = useKitText()
  const rule = (hidden: boolean): ReactNode => (
    <Box className={cn('h-px flex-1', !hidden && 'bg-paper/40')} />
  )
  return (
    <View
      accessible
      role="group"
      aria-label={t('step', {
        number: step + 1,
        total: steps.length,
        title: steps[step],
      })}
      className="flex-row px-4 pb-4"
    >
      {steps.map((title, index) => (
        <Box key={title} className="flex-1 items-center gap-1.5">
          <Box className="flex-row items-center self-stretch">
            {rule(index === 0)}
            <Box
              className={cn(
                'h-7 w-7 items-center justify-center rounded-full border',
                index === step ? 'border-paper bg-paper' : 'border-paper/60',
              )}
            >
              {index < step ? (
                <Icon name="checkmark" size={16} tone="inverse" />
              ) : (
                <Text
                  variant="tight"
                  tone={index === step ? 'brand' : 'inverse'}
                >
                  {index + 1}
                </Text>
              )}
            </Box>
            {rule(index === steps.length - 1)}
          </Box>
          <Text
            variant={
              isTextLarge() ? 'tight' : index === step ? 'label' : 'small'
            }
            tone="inverse"
            className="text-center"
          >
            {title}
          </Text>
        </Box>
      ))}
    </View>
  )
}

interface StepScreenProps
  extends Steps, Omit<ScreenProps, 'footer' | 'add' | 'actions'> {
  /** Called by Back with the step before. Leave it out once there is no way back. */
  onStep?: (step: number) => void
  /** The main button. Its label is Next by default. */
  next: Omit<ButtonProps, 'label'> & { label?: string }
  error?: string
  /** Above the buttons: a count or a total. */
  summary?: ReactNode
  /** Asks before the screen is left. */
  isDirty?: boolean
}

/** A form in numbered steps under a blue header. */
export function StepScreen({
  steps,
  step,
  onStep,
  next,
  error,
  summary,
  isDirty = false,
  children,
  ...screen
}: StepScreenProps): ReactNode {
  const t = useCommonText()
  const isFocused = useIsFocused()
  useUnsavedChanges(isDirty)
  return (
    <ScreenFrame
      width="narrow"
      {...screen}
      scrollKey={step}
      headerClassName="bg-brand"
      header={
        <>
          {isFocused && <StatusBar style="light" />}
          <ScreenHeader {...screen} inverse onBack={goBack} />
        </>
      }
      subheader={<StepMarks steps={steps} step={step} />}
      footer={
        <>
          {summary}
          <FormFooter
            error={error}
            primary={{ ...next, label: next.label ?? t('next') }}
            secondary={
              step > 0 && onStep
                ? { label: t('back'), onPress: () => onStep(step - 1) }
                : undefined
            }
          />
        </>
      }
    >
      <Box className={cn('pt-3', screen.scroll === false ? 'flex-1' : 'gap-6')}>
        {children}
      </Box>
    </ScreenFrame>
  )
}
