import { Button, type ButtonProps, Footer } from '@/components/ui';
import { useOfflineReason } from '@/hooks/use-offline-reason';

import type { FormSubmission } from './use-form-submission';

interface SubmitFooterProps extends Pick<ButtonProps, 'label' | 'variant' | 'isDisabled'> {
  submission: FormSubmission;
}

/** The main button of a form that needs the server. */
export function SubmitFooter({ submission, isDisabled, ...buttonProps }: SubmitFooterProps) {
  const offlineReason = useOfflineReason();
  return (
    <Footer note={offlineReason}>
      <Button
        onPress={submission.submit}
        isLoading={submission.isSubmitting}
        isDisabled={isDisabled || offlineReason !== undefined}
        {...buttonProps}
      />
    </Footer>
  );
}
