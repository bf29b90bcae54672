import { zodResolver } from '@hookform/resolvers/zod';
import { useLingui } from '@lingui/react/macro';
import { guestInviteInputSchema } from '@yonkoma/domain/guest-reviews/schemas';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';

import { EmailField } from '@/components/accounts/account-fields';
import { FormError } from '@/components/accounts/form-error';
import { SubmitFooter } from '@/components/accounts/submit-footer';
import { useFormSubmission } from '@/components/accounts/use-form-submission';
import {
  Button,
  EmptyState,
  FormTextField,
  QueryBoundary,
  SectionHeader,
  Sheet,
  type SheetProps,
  showToast,
  SkeletonRows,
  Text,
} from '@/components/ui';
import { useIsDemo } from '@/contexts/session';
import { useInviteGuestMutation } from '@/hooks/mutation/guest-reviews';
import { useGuestReviewsQuery } from '@/hooks/query/guest-reviews';
import { createId } from '@/lib/create-id';

import { GuestRow } from './guest-row';

interface GuestReviewSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  campaignId: string;
}

function createEmptyInvite() {
  return { id: createId(), guestName: '', email: '' };
}

function GuestList({ campaignId }: { campaignId: string }) {
  const { t } = useLingui();
  const query = useGuestReviewsQuery(campaignId);
  return (
    <QueryBoundary query={query} skeleton={<SkeletonRows rowCount={1} />}>
      {(reviews) => (
        <>
          {reviews.length > 0 && (
            <SectionHeader
              title={t({ message: 'Invited', comment: 'Heading of the list of guests.' })}
            />
          )}
          {reviews.map((review) => (
            <GuestRow key={review.id} review={review} />
          ))}
          {query.hasNextPage && (
            <Button
              label={t`Show more`}
              variant="link"
              onPress={() => void query.fetchNextPage()}
            />
          )}
        </>
      )}
    </QueryBoundary>
  );
}

function GuestInviteSheet({ campaignId, ...sheetProps }: GuestReviewSheetProps) {
  const { t } = useLingui();
  const mutation = useInviteGuestMutation(campaignId);
  const form = useForm({
    resolver: zodResolver(guestInviteInputSchema),
    defaultValues: createEmptyInvite(),
  });
  const submission = useFormSubmission(
    form,
    async (input) => {
      const { email } = await mutation.mutateAsync(input);
      form.reset(createEmptyInvite());
      showToast(t`Link sent to ${email}`, { tone: 'success' });
    },
    { guest_is_member: 'email' },
  );

  return (
    <Sheet
      {...sheetProps}
      title={t`Guest review`}
      footer={<SubmitFooter label={t`Send link`} submission={submission} />}
    >
      <View className="gap-4 p-4">
        <Text color="textSecondary">
          {t`A client approves this campaign’s posts from a link, with no account. They see only the versions in review, and none of your team’s comments.`}
        </Text>
        <FormTextField
          control={form.control}
          name="guestName"
          label={t({ message: 'Name', context: 'person' })}
          autoCapitalize="words"
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('email')}
        />
        <EmailField control={form.control} name="email" autoComplete="off" returnKeyType="done" />
        <FormError message={submission.errorMessage} />
      </View>
      <GuestList campaignId={campaignId} />
    </Sheet>
  );
}

export function GuestReviewSheet(props: GuestReviewSheetProps) {
  const { t } = useLingui();
  if (!useIsDemo()) return <GuestInviteSheet {...props} />;
  return (
    <Sheet isOpen={props.isOpen} onClose={props.onClose} title={t`Guest review`}>
      <EmptyState
        icon="people-outline"
        title={t`Let clients approve from a link`}
        message={t`This needs an account. It isn’t part of the demo.`}
      />
    </Sheet>
  );
}
