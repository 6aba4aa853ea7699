import { router } from 'expo-router'
import { View } from 'react-native'
import { firstSteps } from '@portal/contract/home'
import { Row, Section } from '@/components/data'
import { useOfficeHomeText } from './office-home-text'
import type { ReactNode } from 'react'
import type { FirstStep, Home } from '@portal/contract/home'
import type { IconName } from '@/components/ui'

const steps: Record<FirstStep, { icon: IconName; href: string }> = {
  clients: { icon: 'people-outline', href: '/office/clients/import' },
  invites: { icon: 'mail-outline', href: '/office/clients/invite' },
  requests: { icon: 'paper-plane-outline', href: '/office/requests/new' },
}

/** Leads a new office in. It goes away once the last step is taken. */
export function FirstSteps({ started }: Pick<Home, 'started'>): ReactNode {
  const t = useOfficeHomeText()
  if (firstSteps.every((step) => started[step])) return null
  return (
    <Section icon="flag-outline" title={t('start')} hint={t('startHint')}>
      <View className="gap-2">
        {firstSteps.map((step) => (
          <Row
            key={step}
            icon={started[step] ? 'checkmark-circle' : steps[step].icon}
            tone={started[step] ? 'good' : 'brand'}
            title={t(`${step}.title`)}
            subtitle={t(started[step] ? 'stepDone' : `${step}.hint`)}
            onPress={
              step === 'clients' || started.clients
                ? () => router.push(steps[step].href)
                : undefined
            }
          />
        ))}
      </View>
    </Section>
  )
}
