import { countPendingAppointments } from '../appointments/appointment-store'
import { countNewUploads } from '../documents/inbox-store'
import { countOpenRequests } from '../requests/request-service'
import { countReturnsDue } from '../returns/worklist-service'
import { countTasksDue } from '../tasks/task-service'
import { readFirstSteps } from './home-store'
import type { Home } from '@portal/contract/home'
import type { Scope } from '#/db/scope'

export async function readHome(scope: Scope): Promise<Home> {
  const [
    new_uploads,
    open_requests,
    pending_appointments,
    returns_due,
    tasks_due,
    started,
  ] = await Promise.all([
    countNewUploads(scope),
    countOpenRequests(scope),
    countPendingAppointments(scope),
    countReturnsDue(scope),
    countTasksDue(scope),
    readFirstSteps(scope),
  ])
  return {
    new_uploads,
    open_requests,
    pending_appointments,
    returns_due,
    tasks_due,
    started,
  }
}
