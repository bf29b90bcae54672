import { useLingui } from '@lingui/react/macro';
import { findNetworkName } from '@yonkoma/domain/activity/connection-label';
import type { ActivityItem } from '@yonkoma/domain/activity/schemas';
import { networkSchema, presetSchema } from '@yonkoma/domain/connections/schemas';
import { z } from 'zod';

import { useIsDemo } from '@/contexts/session';
import { getFailureReason } from '@/i18n/failure-reasons';
import { joinFacts } from '@/i18n/join-facts';

import { EVENT_TYPES, type EventLook } from './event-types';

const destinationSchema = z.union([networkSchema.exclude(['manual']), presetSchema]);

function getLook({ type, handled, flaggedAt }: ActivityItem): Omit<EventLook, 'title'> {
  if (handled) return { icon: 'checkmark' };
  return flaggedAt ? { icon: 'flag-outline', tone: 'warning' } : EVENT_TYPES[type];
}

export function useEventDescription(event: ActivityItem) {
  const { t } = useLingui();
  const isDemo = useIsDemo();
  const { type, details, handled, handlerName, isFailure, actorId } = event;
  const { icon, tone } = getLook(event);
  const destination = destinationSchema.safeParse(details.destination).data;
  const network = findNetworkName(destination) ?? details.connectionName;
  const failureCode = event.failedAttempts.at(-1)?.code;
  const reason = failureCode && t(getFailureReason(failureCode));
  const handledText = handlerName ? t`Handled by ${handlerName}` : t`Handled`;
  const actorName = event.actorName ?? details.guestName;
  const isSimulated = isDemo && type === 'version_published' && actorId === null;
  const summaryParts = isFailure
    ? [details.targetName, handled ? handledText : reason]
    : [
        details.targetName,
        network,
        isSimulated
          ? t({ message: 'Simulated', comment: 'Of publishing in the demo.' })
          : actorName,
      ];
  return {
    icon,
    tone,
    destination,
    reason,
    actorName,
    handledText: handled ? handledText : undefined,
    title: isFailure && network ? t`${network} post failed` : t(EVENT_TYPES[type].title),
    summary: joinFacts(summaryParts),
  };
}
