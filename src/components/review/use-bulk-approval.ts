import { plural } from '@lingui/core/macro';
import type { VersionSummary } from '@yonkoma/domain/versions/schemas';
import { useState } from 'react';

import { showToast } from '@/components/ui';
import { useApproveVersionsMutation } from '@/hooks/mutation/versions';
import { playHaptic } from '@/theme/haptics';

/** A selection names revisions, so a version that is edited meanwhile drops out of it. */
export function useBulkApproval(decidableVersions: VersionSummary[]) {
  const approveMutation = useApproveVersionsMutation();
  const [selection, setSelection] = useState<VersionSummary[] | null>(null);
  const selectedRevisions = new Map(selection?.map(({ id, revision }) => [id, revision]));
  const isSelected = ({ id, revision }: VersionSummary) => selectedRevisions.get(id) === revision;
  const selectedVersions = decidableVersions.filter(isSelected);

  function reportOutcome({
    approvedCount,
    refusedCount,
  }: {
    approvedCount: number;
    refusedCount: number;
  }) {
    setSelection(null);
    if (refusedCount > 0) {
      const message = plural(refusedCount, {
        one: '# version changed meanwhile and wasn’t approved.',
        other: '# versions changed meanwhile and weren’t approved.',
      });
      showToast(message, { tone: 'danger' });
      return;
    }
    playHaptic('success');
    const message = plural(approvedCount, {
      one: '# version approved',
      other: '# versions approved',
    });
    showToast(message, { tone: 'success' });
  }

  return {
    isSelecting: selection !== null && decidableVersions.length > 0,
    isApproving: approveMutation.isPending,
    selectedCount: selectedVersions.length,
    isSelected,
    setSelection,
    toggleVersion: (version: VersionSummary) =>
      setSelection(
        isSelected(version)
          ? selectedVersions.filter(({ id }) => id !== version.id)
          : [...selectedVersions, version],
      ),
    approveSelection: () => approveMutation.mutate(selectedVersions, { onSuccess: reportOutcome }),
  };
}
