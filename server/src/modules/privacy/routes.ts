import { idParamsSchema } from '@kvist/contract/common';

import { writeArchive } from './archive/writeArchive';
import { loadLogArchive } from './logArchive';
import { PRIVACY_PERMISSIONS } from '../../access/privacy';
import { registerRoute, type ApiRouter } from '../../http/router';

export function registerPrivacyRoutes(router: ApiRouter): void {
  registerRoute(
    router,
    {
      method: 'get',
      path: '/children/:id/log-archive',
      permission: PRIVACY_PERMISSIONS.downloadLog,
      schemas: { params: idParamsSchema },
    },
    async (context, { params, response }) => {
      const archive = await loadLogArchive(context, params.id);
      await writeArchive(context, archive, response.attachment('kvist.zip')).catch(error => {
        const isClientDisconnect = error.code === 'ERR_STREAM_PREMATURE_CLOSE';
        if (!isClientDisconnect) throw error;
      });
    }
  );
}
