import type { ClientRequest } from '@yonkoma/domain/common/endpoint';
import type { connectionEndpoints } from '@yonkoma/domain/connections/endpoints';
import type {
  CreateConnectionInput,
  UpdateConnectionInput,
} from '@yonkoma/domain/connections/inputs';
import { AUTHORIZATION_RETURN_URL } from '@yonkoma/domain/connections/schemas';

import { useDeviceServices } from '@/contexts/device-services';
import { useWorkspace } from '@/contexts/workspace';
import { useWorkspaceMutation } from '@/hooks/use-workspace-mutation';
import type { ResourceName } from '@/lib/api/workspace-client';

type Endpoints = typeof connectionEndpoints;
type Body<Name extends keyof Endpoints> =
  ClientRequest<Endpoints[Name]> extends { body: infer Input } ? Input : never;

const CONNECTION_RESOURCES: ResourceName[] = ['connections', 'activity'];

/** A connect form shows its errors beside its fields. */
const FORM_OPTIONS = { invalidates: CONNECTION_RESOURCES, showsErrorToast: false };

/** Adds a connection or, given `connectionId`, reconnects that one. */
export function useConnectMutation(connectionId?: string) {
  const { id } = useWorkspace();
  return useWorkspaceMutation({
    ...FORM_OPTIONS,
    mutationFn: (client, input: CreateConnectionInput) =>
      connectionId && input.network !== 'manual'
        ? client.connections.reconnect({
            params: { id: connectionId },
            body: { credentials: input },
          })
        : client.connections.create({ params: { id }, body: input }),
  });
}

export function useCreateSimulatedConnectionMutation() {
  const { id } = useWorkspace();
  return useWorkspaceMutation({
    ...FORM_OPTIONS,
    mutationFn: (client, body: Body<'createSimulated'>) =>
      client.connections.createSimulated({ params: { id }, body }),
  });
}

export function useBeginAuthorizationMutation() {
  const { id } = useWorkspace();
  return useWorkspaceMutation({
    ...FORM_OPTIONS,
    mutationFn: (client, body: Body<'beginAuthorization'>) =>
      client.connections.beginAuthorization({ params: { id }, body }),
  });
}

export function useCompleteAuthorizationMutation() {
  const { id } = useWorkspace();
  return useWorkspaceMutation({
    ...FORM_OPTIONS,
    mutationFn: (client, body: Body<'completeAuthorization'>) =>
      client.connections.completeAuthorization({ params: { id }, body }),
  });
}

/** Resolves to null when the owner closes the browser or denies access. */
export function useBrowserAuthorizationMutation() {
  const params = { id: useWorkspace().id };
  const deviceServices = useDeviceServices();
  return useWorkspaceMutation({
    ...FORM_OPTIONS,
    async mutationFn(client, body: Body<'beginAuthorization'>) {
      const { state, url } = await client.connections.beginAuthorization({ params, body });
      const returnUrl =
        url && (await deviceServices.openAuthSession(url, AUTHORIZATION_RETURN_URL));
      const query = new URLSearchParams(returnUrl?.split(/[?#]/)[1]);
      const code = query.get('code');
      if (!code || query.get('state') !== state) return null;
      return client.connections.completeAuthorization({ params, body: { state, code } });
    },
  });
}

/** For connections that have no credential: manual ones, and all in the demo. */
export function useReactivateConnectionMutation() {
  return useWorkspaceMutation({
    mutationFn: (client, id: string) => client.connections.reconnect({ params: { id }, body: {} }),
    invalidates: CONNECTION_RESOURCES,
  });
}

export function useUpdateConnectionMutation(id: string) {
  return useWorkspaceMutation({
    mutationFn: (client, body: UpdateConnectionInput) =>
      client.connections.update({ params: { id }, body }),
    invalidates: CONNECTION_RESOURCES,
  });
}

export function useDisconnectMutation() {
  return useWorkspaceMutation({
    mutationFn: (client, id: string) => client.connections.disconnect({ params: { id } }),
    invalidates: CONNECTION_RESOURCES,
  });
}
