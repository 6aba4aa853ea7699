import { firstDueFrom } from './recurrence'
import {
  dayInPeriod,
  daysBetween,
  periodOf,
  shiftDay,
  shiftPeriod,
} from './days'
import type { Day, Period } from './days'

/** "On day N of each month ask for last month's papers, due on day M." */
export interface StandingRule {
  send_day: number
  due_day: number
}

export interface Sending {
  period: Period
  due_date: Day
}

/** The first day on or after `from` on which the rule sends. */
export function firstSendDay(rule: StandingRule, from: Day): Day {
  return firstDueFrom({ rule: 'monthly', day: rule.send_day }, from)
}

/** The rule's day in the month after that of `day`. */
export function sendDayAfter(rule: StandingRule, day: Day): Day {
  return dayInPeriod(shiftPeriod(periodOf(day), 1), rule.send_day)
}

/**
 * What the sending planned for one month asks when it goes out `today`. One
 * that goes out after its own due date gives the client the usual time.
 */
export function sendingOf(
  rule: StandingRule,
  month: Period,
  today: Day,
): Sending {
  const dueMonth = shiftPeriod(month, rule.due_day < rule.send_day ? 1 : 0)
  const due = dayInPeriod(dueMonth, rule.due_day)
  const allowed = daysBetween(dayInPeriod(month, rule.send_day), due)
  return {
    period: shiftPeriod(month, -1),
    due_date: due >= today ? due : shiftDay(today, allowed),
  }
}

/** Every sending owed by `today`, however long the server was down. */
export function owedSendings(
  rule: StandingRule,
  nextSendDay: Day,
  today: Day,
): { sendings: Array<Sending>; next: Day } {
  const sendings: Array<Sending> = []
  let next = nextSendDay
  while (next <= today) {
    sendings.push(sendingOf(rule, periodOf(next), today))
    next = sendDayAfter(rule, next)
  }
  return { sendings, next }
}
