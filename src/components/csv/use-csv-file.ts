import { useMutation } from '@tanstack/react-query';
import { decodeCsvFile, requireCsvSize } from '@yonkoma/domain/csv/encoding';

import { useDeviceServices } from '@/contexts/device-services';

export interface CsvFile {
  fileName: string;
  sizeBytes: number;
  text: string;
}

/** Lets the user pick a file and reads it, unless it is too large or not UTF-8. */
export function useCsvFilePicker(onPick: (file: CsvFile) => void) {
  const services = useDeviceServices();
  return useMutation({
    async mutationFn() {
      const file = await services.pickTextFile();
      if (!file) return;
      requireCsvSize(file.sizeBytes);
      onPick({
        fileName: file.fileName,
        sizeBytes: file.sizeBytes,
        text: decodeCsvFile(await file.readBytes()),
      });
    },
  });
}
