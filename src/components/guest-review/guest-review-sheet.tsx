import { zodResolver } from '@hookform/resolvers/zod';
import { useLingui } from '@lingui/react/macro';
import { hasErrorCode } from '@yonkoma/domain/common/errors';
import { guestInviteInputSchema } from '@yonkoma/domain/guest-reviews/schemas';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';

import {
  Banner,
  Button,
  EmptyState,
  Footer,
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
import { useOfflineReason } from '@/hooks/use-offline-reason';
import { getErrorMessage } from '@/i18n/errors';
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
  const offlineReason = useOfflineReason();
  const inviteMutation = useInviteGuestMutation(campaignId);
  const { control, handleSubmit, reset, setError, formState } = useForm({
    resolver: zodResolver(guestInviteInputSchema),
    defaultValues: createEmptyInvite(),
  });

  const sendInvite = handleSubmit((input) =>
    inviteMutation.mutate(input, {
      onSuccess({ email }) {
        reset(createEmptyInvite());
        showToast(t`Link sent to ${email}`, { tone: 'success' });
      },
      onError(error) {
        const field = hasErrorCode(error, 'guest_is_member') ? 'email' : 'root';
        setError(field, { type: 'server', message: getErrorMessage(error) });
      },
    }),
  );

  return (
    <Sheet
      {...sheetProps}
      title={t`Guest review`}
      footer={
        <Footer note={offlineReason}>
          <Button
            label={t`Send link`}
            icon="mail-outline"
            isLoading={inviteMutation.isPending}
            isDisabled={Boolean(offlineReason)}
            onPress={() => void sendInvite()}
          />
        </Footer>
      }
    >
      <View className="gap-4 p-4">
        <Text color="textSecondary">
          {t`A client approves this campaign’s posts from a link, with no account. They see only the versions in review, and none of your team’s comments.`}
        </Text>
        <FormTextField
          control={control}
          name="guestName"
          label={t({ message: 'Name', context: 'person' })}
          autoCapitalize="words"
        />
        <FormTextField
          control={control}
          name="email"
          label={t`E-mail`}
          invalidMessage={t`Enter a valid e-mail address.`}
          keyboardType="email-address"
          autoCapitalize="none"
          autoCorrect={false}
        />
        {formState.errors.root && (
          <Banner isInset tone="danger" message={formState.errors.root.message} />
        )}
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
