import { useLingui } from '@lingui/react/macro';

import { showToast } from '@/components/ui';
import { useDeviceServices } from '@/contexts/device-services';
import { getErrorMessage } from '@/i18n/errors';

/** Returns a function that copies text to the clipboard and says so. */
export function useCopyText(): (text: string) => void {
  const { t } = useLingui();
  const services = useDeviceServices();
  return (text) => {
    services.copyText(text).then(
      () => showToast(t`Copied`, { tone: 'success' }),
      (error) => showToast(getErrorMessage(error), { tone: 'danger' }),
    );
  };
}
