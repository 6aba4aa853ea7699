import * as api from '@portal/contract/appointments'
import { decideAppointment, requestAppointment } from './appointment-service'
import { listAppointments } from './appointment-store'
import { listSlots, openSlot, removeSlot } from './slot-service'
import type { Feature } from '#/integrations/feature'

export const appointmentsFeature: Feature = {
  name: 'appointments',
  routes({ serve }) {
    serve(api.listSlots, ({ scope, query }) => listSlots(scope, query))
    serve(api.createSlot, ({ scope, body }) => openSlot(scope, body))
    serve(api.deleteSlot, ({ scope, params }) => removeSlot(scope, params.id))
    serve(api.listAppointments, ({ scope, query }) =>
      listAppointments(scope, query),
    )
    serve(api.requestAppointment, ({ scope, body }) =>
      requestAppointment(scope, body),
    )
    serve(api.decideAppointment, ({ scope, params, body }) =>
      decideAppointment(scope, params.id, body.status),
    )
  },
}
