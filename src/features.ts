import { accountsFeature } from './features/accounts/accounts-router'
import { appointmentsFeature } from './features/appointments/appointments-router'
import { assistantFeature } from './features/assistant/assistant-router'
import { auditFeature } from './features/audit/audit-router'
import { boardFeature } from './features/board/board-router'
import { clientsFeature } from './features/clients/clients-router'
import { deletionFeature } from './features/deletion/deletion-router'
import { documentsFeature } from './features/documents/documents-router'
import { homeFeature } from './features/home/home-router'
import { invitesFeature } from './features/invites/invites-router'
import { invoicesFeature } from './features/invoices/invoices-router'
import { notificationsFeature } from './features/notifications/notifications-router'
import { officeExportFeature } from './features/office-export/office-export-router'
import { remindersFeature } from './features/reminders/reminders-router'
import { requestsFeature } from './features/requests/requests-router'
import { returnImportFeature } from './features/return-import/return-import-router'
import { returnsFeature } from './features/returns/returns-router'
import { staffFeature } from './features/staff/staff-router'
import { standingRequestsFeature } from './features/standing-requests/standing-router'
import { tasksFeature } from './features/tasks/tasks-router'
import type { Feature } from './integrations/feature'

export const features: Array<Feature> = [
  accountsFeature,
  invitesFeature,
  staffFeature,
  auditFeature,
  clientsFeature,
  notificationsFeature,
  requestsFeature,
  standingRequestsFeature,
  remindersFeature,
  boardFeature,
  documentsFeature,
  returnsFeature,
  returnImportFeature,
  appointmentsFeature,
  tasksFeature,
  assistantFeature,
  invoicesFeature,
  deletionFeature,
  homeFeature,
  officeExportFeature,
]
