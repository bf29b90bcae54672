import { useLingui } from '@lingui/react/macro';
import { isPreset } from '@yonkoma/domain/connections/rules';
import type { Destination } from '@yonkoma/domain/connections/schemas';
import { getDefaultCharLimit } from '@yonkoma/domain/validation/destination-rules';
import { useState } from 'react';

import {
  useConnectMutation,
  useCreateSimulatedConnectionMutation,
} from '@/hooks/mutation/connections';
import { createId } from '@/lib/create-id';

import { ConnectForm, type NetworkFormProps } from './connect-form';
import { NameFields, useNameForm } from './name-fields';

/** For connections that have no credential: manual ones, and all in the demo. */
export function NameOnlyForm({
  destination,
  onConnected,
}: NetworkFormProps & { destination: Destination }) {
  const { t } = useLingui();
  const [id] = useState(() => createId());
  const manualCreation = useConnectMutation();
  const simulatedCreation = useCreateSimulatedConnectionMutation();
  const form = useNameForm({ displayName: '', charLimit: getDefaultCharLimit(destination) });

  return (
    <ConnectForm
      form={form}
      steps={[
        t`Name the account, so your team can tell it from the others.`,
        isPreset(destination)
          ? t`At the scheduled time, the author gets the text and media to post by hand.`
          : t`In the demo, publishing is simulated. Nothing is posted.`,
      ]}
      connect={(values) =>
        isPreset(destination)
          ? manualCreation.mutateAsync({ ...values, id, network: 'manual', preset: destination })
          : simulatedCreation.mutateAsync({
              id,
              network: destination,
              displayName: values.displayName,
            })
      }
      submitLabel={t`Add connection`}
      onConnected={onConnected}
    >
      <NameFields form={form} isCustom={destination === 'custom'} />
    </ConnectForm>
  );
}
