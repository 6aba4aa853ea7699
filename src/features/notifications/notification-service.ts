import { notificationTopics } from '@portal/contract/notifications'
import { shiftDay } from '@portal/domain/days'
import { deleteBefore, saveSettings } from './notification-store'
import type { NotificationSettings } from '@portal/contract/notifications'
import type { Scope, UserScope } from '#/db/scope'

const KEPT_DAYS = 90

const mutableKinds = Object.values(notificationTopics).flat()

export async function changeSettings(
  scope: UserScope,
  { muted, mail }: NotificationSettings,
): Promise<NotificationSettings> {
  const settings = {
    muted: mutableKinds.filter((kind) => muted.includes(kind)),
    mail,
  }
  await saveSettings(scope, settings)
  return settings
}

export function forgetOld(scope: Scope): Promise<void> {
  return deleteBefore(scope, shiftDay(scope.today, -KEPT_DAYS))
}
