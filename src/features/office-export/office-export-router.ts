import { exportOffice } from '@portal/contract/office-export'
import { sendFile } from '#/integrations/http/send-file'
import { streamOfficeExport } from './office-export-service'
import type { Feature } from '#/integrations/feature'

export const officeExportFeature: Feature = {
  name: 'office-export',
  routes({ serveOpen }, { files }) {
    serveOpen(exportOffice, async ({ inScope, language, reply }) => {
      const zip = await streamOfficeExport({ inScope, files, language })
      return sendFile(reply, { ...zip, type: 'application/zip' })
    })
  },
}
