import { useLingui } from '@lingui/react/macro';
import type { BrandDetail } from '@yonkoma/domain/brands/schemas';
import type { ReactNode } from 'react';

import { Button, Footer, ForbiddenState, Header, QueryBoundary, Screen } from '@/components/ui';
import { usePermission } from '@/contexts/workspace';
import { useBrandDetailQuery } from '@/hooks/query/brands';
import { useOfflineReason } from '@/hooks/use-offline-reason';

interface OwnerFormScreenProps {
  title: string;
  /** The brand to load before the form shows, or null when there is none yet. */
  brandId: string | null;
  children: (brand: BrandDetail | undefined) => ReactNode;
}

/** The frame of the brand and product editors, which only the owner may use. */
export function OwnerFormScreen({ title, brandId, children }: OwnerFormScreenProps) {
  const canManage = usePermission('manage');
  const query = useBrandDetailQuery(brandId);
  const form =
    brandId === null ? (
      children(undefined)
    ) : (
      <QueryBoundary query={query}>{children}</QueryBoundary>
    );
  return (
    <Screen>
      <Header title={title} isModal />
      {canManage ? form : <ForbiddenState />}
    </Screen>
  );
}

export function SaveFooter({ isSaving, onSave }: { isSaving: boolean; onSave: () => void }) {
  const { t } = useLingui();
  const offlineReason = useOfflineReason();
  return (
    <Footer note={offlineReason}>
      <Button
        label={t`Save`}
        isLoading={isSaving}
        isDisabled={offlineReason !== undefined}
        onPress={onSave}
      />
    </Footer>
  );
}
