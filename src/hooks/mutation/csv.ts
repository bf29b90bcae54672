import type { ExportQuery, ImportInput } from '@yonkoma/domain/csv/schemas';
import { toWallClock } from '@yonkoma/domain/time/time-zone';

import { useDeviceServices } from '@/contexts/device-services';
import { useWorkspace } from '@/contexts/workspace';
import { useWorkspaceMutation } from '@/hooks/use-workspace-mutation';

import { VERSION_RESOURCES } from './versions';

type ImportRequest = Omit<ImportInput, 'isPreview'>;

export function useImportPreviewMutation() {
  const { id } = useWorkspace();
  return useWorkspaceMutation({
    mutationFn: (client, input: ImportRequest) =>
      client.csv.importPosts({ params: { id }, body: { ...input, isPreview: true } }),
    invalidates: [],
    showsErrorToast: false,
  });
}

export function useImportMutation() {
  const { id } = useWorkspace();
  return useWorkspaceMutation({
    mutationFn: (client, body: ImportRequest) => client.csv.importPosts({ params: { id }, body }),
    invalidates: VERSION_RESOURCES,
  });
}

/** Joins the export's pages and opens the share sheet, unless there is no row. Returns the row count. */
export function useExportMutation() {
  const { id, timeZone } = useWorkspace();
  const services = useDeviceServices();
  return useWorkspaceMutation({
    async mutationFn(client, filter: Omit<ExportQuery, 'cursor'>) {
      let text = '';
      let rowCount = 0;
      let cursor: string | undefined;
      do {
        const page = await client.csv.exportPosts({ params: { id }, query: { ...filter, cursor } });
        text += page.csv;
        rowCount += page.rowCount;
        cursor = page.nextCursor ?? undefined;
      } while (cursor);
      const fileName = `yonkoma-${toWallClock(services.clock.now(), timeZone).date}.csv`;
      if (rowCount > 0) await services.shareTextFile({ text, fileName, mimeType: 'text/csv' });
      return rowCount;
    },
    invalidates: [],
  });
}
