import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { PreferenceChanges, Preferences } from '@yonkoma/domain/notifications/schemas';

import { showToast } from '@/components/ui';
import { useAuthClient } from '@/contexts/clients';
import { useDeviceServices } from '@/contexts/device-services';
import { getErrorMessage } from '@/i18n/errors';

import {
  getChannelName,
  PERMISSION_QUERY_KEY,
  PREFERENCES_QUERY_KEY,
} from '../query/notifications';

export function useRequestPermissionMutation() {
  const { notifications } = useDeviceServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => notifications.requestPermission(getChannelName()),
    onSuccess: (status) => queryClient.setQueryData(PERMISSION_QUERY_KEY, status),
  });
}

/** The switch moves at once. Changes are sent in order, and a failed one is undone. */
export function useUpdatePreferencesMutation() {
  const client = useAuthClient();
  const queryClient = useQueryClient();
  const queryKey = PREFERENCES_QUERY_KEY;
  return useMutation({
    scope: { id: 'notification-preferences' },
    mutationFn: (body: PreferenceChanges) => client.notifications.updatePreferences({ body }),
    async onMutate(changes) {
      await queryClient.cancelQueries({ queryKey });
      const previous = queryClient.getQueryData<Preferences>(queryKey);
      queryClient.setQueryData(queryKey, { ...previous, ...changes });
      return { previous };
    },
    onError(error, _changes, context) {
      showToast(getErrorMessage(error), { tone: 'danger' });
      queryClient.setQueryData(queryKey, context?.previous);
      void queryClient.invalidateQueries({ queryKey });
    },
  });
}
