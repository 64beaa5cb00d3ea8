import { limitOn } from '@pouch/shared/goals/limit';
import type { GoalProgress } from '@pouch/shared/goals/progress';
import type { Goal } from '@pouch/shared/goals/schemas';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Trophy from 'lucide-react-native/icons/trophy';
import { Grid } from '~/components/layout/grid';
import { ErrorState } from '~/components/patterns/error-state';
import { LoadingState } from '~/components/patterns/loading-state';
import { Notice } from '~/components/patterns/notice';
import { StatTile } from '~/components/patterns/stat-tile';
import { useDay, useSyncStatus } from '~/hooks/use-account';
import { formatCount, formatNumber } from '~/lib/format';
import { MilestoneList } from './milestone-list';
import { PlanSummary } from './plan-summary';
import { RecentDays } from './recent-days';
import { TodaysLimit } from './todays-limit';
import { useGoalProgress } from './use-goal-progress';

function ProgressTiles({ streak, percentMet, metDays, finishedDays }: GoalProgress) {
  return (
    <Grid>
      <StatTile
        label="Streak"
        value={formatCount(streak, 'day')}
        detail={streak > 0 ? 'Including today' : 'Tomorrow is a fresh start'}
      />
      <StatTile
        label="Days met"
        value={percentMet === null ? '–' : `${percentMet}%`}
        detail={
          percentMet === null
            ? 'Counted from tomorrow'
            : `${formatNumber(metDays)} of ${formatCount(finishedDays, 'finished day')}`
        }
      />
    </Grid>
  );
}

function DownloadNotice() {
  return useSyncStatus().download === null ? null : (
    <Notice
      icon={CloudDownload}
      message="Your history is still coming down, so these may change."
    />
  );
}

export function GoalDashboard({ goal }: { goal: Goal }) {
  const today = useDay();
  const { data: progress, error, refetch } = useGoalProgress(goal);
  const limit = limitOn([goal], today);
  if (error) return <ErrorState error={error} onRetry={refetch} />;
  if (progress === undefined) return <LoadingState />;
  return (
    <>
      <DownloadNotice />
      {goal.status === 'achieved' && (
        <Notice
          icon={Trophy}
          tone="good"
          message="Goal achieved: you finished a day at 0. It keeps counting for as long as you like."
        />
      )}
      {progress && limit !== null ? (
        <>
          <TodaysLimit limit={limit} />
          <ProgressTiles {...progress} />
          <RecentDays goal={goal} today={today} />
        </>
      ) : (
        <Notice icon={CalendarClock} message="There is no limit until this goal starts." />
      )}
      <PlanSummary goal={goal} today={today} />
      <MilestoneList goal={goal} streak={progress?.streak ?? 0} today={today} />
    </>
  );
}
