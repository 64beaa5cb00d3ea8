import { refreshCoach } from '@pouch/core/coach/queries';
import { type Coach, DAILY_REFRESHES, DAYS_NEEDED } from '@pouch/shared/coach/schemas';
import { DISCLAIMER } from '@pouch/shared/disclaimer';
import { useMutation } from '@tanstack/react-query';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { Screen } from '~/components/layout/screen';
import { Column } from '~/components/layout/stack';
import { BlankState } from '~/components/patterns/blank-state';
import { Loaded } from '~/components/patterns/loaded';
import { Notice } from '~/components/patterns/notice';
import { Button } from '~/components/ui/button';
import { ProgressBar } from '~/components/ui/progress-bar';
import { Text } from '~/components/ui/text';
import { showToast } from '~/components/ui/toast';
import { useAccount, useDay } from '~/hooks/use-account';
import { usePremium } from '~/hooks/use-premium';
import { formatCount } from '~/lib/format';
import { PremiumGate } from '../subscription/premium-gate';
import { InsightCard } from './insight-card';
import { useCoach } from './use-coach';

export function CoachScreen() {
  const query = useCoach();
  const coach = query.data;
  const canRefresh = usePremium() && coach?.daysMissing === 0;
  return (
    <Screen title="Coach" gap={12} footer={canRefresh && <RefreshButton coach={coach} />}>
      <PremiumGate>
        <Loaded query={query}>
          {({ daysMissing, insights }) =>
            daysMissing > 0 ? (
              <TooFewDays logged={DAYS_NEEDED - daysMissing} />
            ) : (
              insights.map((insight) => <InsightCard key={insight.id} insight={insight} />)
            )
          }
        </Loaded>
      </PremiumGate>
    </Screen>
  );
}

function TooFewDays({ logged }: { logged: number }) {
  return (
    <Column gap={16}>
      <BlankState
        icon={CalendarDays}
        title="Log a week to get insights"
        line={`You have entries on ${logged} of the ${DAYS_NEEDED} days that it takes. They need not be in a row.`}
      />
      <ProgressBar label="Days logged" value={logged} max={DAYS_NEEDED} />
      <Text variant="caption" weight="regular" tone="muted" align="center">
        {DISCLAIMER}
      </Text>
    </Column>
  );
}

function RefreshButton({ coach }: { coach: Coach }) {
  const account = useAccount();
  // A count that was kept from an earlier day has been renewed since.
  const left = coach.day < useDay() ? DAILY_REFRESHES : coach.refreshesLeft;
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => refreshCoach(account),
    onSuccess: () => showToast('Insights are up to date'),
  });
  return (
    <>
      {error && <Notice tone="warning" message={error.message} />}
      <Text variant="caption" weight="regular" tone="muted" align="center">
        {formatCount(left, 'refresh', 'refreshes')} left today
      </Text>
      <Button
        variant="outline"
        icon={RefreshCw}
        label="Refresh"
        busy={isPending}
        onPress={() => mutate()}
      />
    </>
  );
}
