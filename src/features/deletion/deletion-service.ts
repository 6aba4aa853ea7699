import { forbidden } from '@portal/contract/common-refusals'
import {
  DAYS_TO_DELETION,
  ownerMustChoose,
  wrongOfficeName,
} from '@portal/contract/deletion'
import { shiftDay } from '@portal/domain/days'
import { foldForSearch } from '@portal/domain/turkish-text'
import { audit } from '../audit/audit-log'
import { notify } from '../notifications/notify'
import * as store from './deletion-store'
import type { DeletionRequest } from '@portal/contract/deletion'
import type { UserScope } from '#/db/scope'

/** `closing` is the office's name, typed by an owner whose password has been checked. */
export async function requestDeletion(
  scope: UserScope,
  closing: string | undefined,
): Promise<DeletionRequest> {
  const closes_office = scope.caller.role === 'owner'
  if (closing === undefined) {
    if (closes_office) throw ownerMustChoose()
  } else if (!closes_office) {
    throw forbidden()
  } else if (
    foldForSearch(closing) !== foldForSearch(await store.officeName(scope))
  ) {
    throw wrongOfficeName().at('close_office.office_name')
  }
  const due_date = shiftDay(scope.today, DAYS_TO_DELETION)
  const { request, isNew } = await store.insertOwnRequest(scope, {
    closes_office,
    due_date,
  })
  if (isNew) {
    const subject = { id: request.id, client_id: scope.caller.client_id }
    await (closes_office
      ? notify(scope, 'everyone', 'office_closing', subject, { due_date })
      : notify(scope, 'owner', 'deletion_request', subject))
    await audit(scope, 'create', 'deletion_request', subject)
  }
  return request
}

export async function withdrawDeletion(
  scope: UserScope,
  id: string,
): Promise<void> {
  await store.deleteRequest(scope, id)
  await audit(scope, 'delete', 'deletion_request', {
    id,
    client_id: scope.caller.client_id,
  })
}
