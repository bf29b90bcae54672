import { useLingui } from '@lingui/react';
import { useMemo } from 'react';

import { useDeviceServices } from '@/contexts/device-services';
import { useOptionalWorkspace } from '@/contexts/workspace';

import { createDateFormat, type DateFormat } from './date-format';

/** Formats in the user's language and in `timeZone`: by default the workspace's, else the phone's. */
export function useDateFormat(timeZone?: string): DateFormat {
  const { i18n } = useLingui();
  const services = useDeviceServices();
  const workspace = useOptionalWorkspace();
  const resolvedTimeZone = timeZone ?? workspace?.timeZone ?? services.getTimeZone();
  return useMemo(
    () => createDateFormat(i18n, resolvedTimeZone, () => services.clock.now()),
    [i18n, resolvedTimeZone, services],
  );
}
