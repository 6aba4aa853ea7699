export const roles = ['owner', 'staff', 'client'] as const
export type Role = (typeof roles)[number]

export const clientKinds = ['person', 'company'] as const
export type ClientKind = (typeof clientKinds)[number]

export const bookTypes = [
  'balance_sheet',
  'business_account',
  'simplified',
  'none',
] as const
export type BookType = (typeof bookTypes)[number]

/** The database's `category_bit` has them in the same order. */
export const categories = [
  'receipt',
  'invoice',
  'bank_slip',
  'certificate',
  'other',
] as const
export type Category = (typeof categories)[number]

export const requestStatuses = ['open', 'fulfilled', 'cancelled'] as const
export type RequestStatus = (typeof requestStatuses)[number]

export const notificationKinds = [
  'upload',
  'document_request',
  'request_reopened',
  'request_answer',
  'rejection',
  'reminder',
  'return_filed',
  'appointment_request',
  'appointment_decision',
  'appointment_withdrawal',
  'client_joined',
  'login_review',
  'deletion_request',
  'office_closing',
] as const
export type NotificationKind = (typeof notificationKinds)[number]

export const auditActions = [
  // Also a view: the server cannot tell whether the app shows a file or saves it.
  'download',
  'export',
  'import',
  'create',
  'update',
  'delete',
] as const
export type AuditAction = (typeof auditActions)[number]

export const auditSubjects = [
  'office',
  'client',
  'invite',
  'login',
  'staff',
  'request',
  'standing_request',
  'reminder',
  'document',
  'return',
  'obligation',
  'extension',
  'slot',
  'appointment',
  'task',
  'invoice',
  'deletion_request',
] as const
export type AuditSubject = (typeof auditSubjects)[number]
