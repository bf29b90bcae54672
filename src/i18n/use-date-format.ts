import { useLingui } from '@lingui/react';
import { useMemo } from 'react';

import { useDeviceServices } from '@/contexts/device-services';
import { useOptionalWorkspace } from '@/contexts/workspace';

import { createDateFormat, type DateFormat } from './date-format';

/** Formats in the user's language and in `timeZone`: by default the workspace's, else the phone's. */
export function useDateFormat(timeZone?: string): DateFormat {
  // Unlike `i18n`, the context is a new object after each change of language.
  const lingui = useLingui();
  const services = useDeviceServices();
  const workspace = useOptionalWorkspace();
  const resolvedTimeZone = timeZone ?? workspace?.timeZone ?? services.getTimeZone();
  return useMemo(
    () => createDateFormat(lingui.i18n, resolvedTimeZone, () => services.clock.now()),
    [lingui, resolvedTimeZone, services],
  );
}
