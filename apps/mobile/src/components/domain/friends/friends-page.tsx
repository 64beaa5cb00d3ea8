import type { LeaderboardPeriod } from '@pouch/shared/leaderboard/schemas';
import { useState } from 'react';
import { Page } from '~/components/layout/page';
import { SegmentedControl } from '~/components/patterns/segmented-control';
import { usePremium } from '~/hooks/use-premium';
import { PremiumGate } from '../subscription/premium-gate';
import { LeaderboardView } from './leaderboard-view';
import { PeopleView } from './people-view';

type Tab = 'people' | LeaderboardPeriod;

const tabs: { value: Tab; label: string }[] = [
  { value: 'people', label: 'People' },
  { value: 'daily', label: 'Daily' },
  { value: 'weekly', label: 'Weekly' },
];

export function FriendsPage({ active }: { active: boolean }) {
  const [tab, setTab] = useState<Tab>('people');
  return (
    <Page scroll={!usePremium()} gap={0}>
      <PremiumGate>
        <SegmentedControl
          label="Friends and leaderboards"
          options={tabs}
          value={tab}
          onChange={setTab}
        />

        {tab === 'people' ? (
          <PeopleView active={active} />
        ) : (
          <LeaderboardView active={active} period={tab} onFindFriends={() => setTab('people')} />
        )}
      </PremiumGate>
    </Page>
  );
}
