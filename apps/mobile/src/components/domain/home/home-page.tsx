import { memo } from 'react';
import { Grid } from '~/components/layout/grid';
import { Page } from '~/components/layout/page';
import { Column, Row } from '~/components/layout/stack';
import { Text } from '~/components/ui/text';
import { CoachCard } from '../coach/coach-card';
import { CostCard } from '../cost/cost-card';
import { GoalCard } from '../goals/goal-card';
import { PouchesCard } from '../products/pouches-card';
import { DownloadProgress, useIsDownloading } from '../sync/download-progress';
import { SyncBadge } from '../sync/sync-badge';
import { LatestEntries } from './latest-entries';
import { LogControls } from './log-controls';
import { TodaySummary } from './today-summary';

/** Each part reads its own data, so a tap redraws the count and little else. */
export const HomePage = memo(function HomePage() {
  // On half a history the cards would be wrong, and each page would make them read it all again.
  const isDownloading = useIsDownloading();
  return (
    <Page gap={12} footer={<LogControls />}>
      <Column gap={0}>
        <Row justify="between" className="-mb-2">
          <Text role="heading" variant="label" className="shrink-0">
            Today
          </Text>
          <SyncBadge />
        </Row>
        <TodaySummary />
      </Column>
      <DownloadProgress />
      <LatestEntries />
      {!isDownloading && (
        <Grid>
          <GoalCard />
          <CostCard />
          <CoachCard />
          <PouchesCard />
        </Grid>
      )}
    </Page>
  );
});
