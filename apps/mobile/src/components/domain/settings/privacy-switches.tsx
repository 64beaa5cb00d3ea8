import { SwitchRow } from '~/components/patterns/list-row';
import { RowGroup } from '~/components/patterns/row-group';
import { useProfileChange } from '~/hooks/use-profile-change';

type Props = { name: 'shareWithFriends' | 'showOnLeaderboard'; title: string; detail: string };

function PrivacySwitch({ name, ...row }: Props) {
  const { profile, change } = useProfileChange();
  return (
    <SwitchRow {...row} value={profile[name] ?? false} onChange={(on) => change({ [name]: on })} />
  );
}

export function PrivacySwitches() {
  return (
    <RowGroup>
      <PrivacySwitch
        name="shareWithFriends"
        title="Share with friends"
        detail="Friends see your counts"
      />
      <PrivacySwitch
        name="showOnLeaderboard"
        title="Appear on leaderboards"
        detail="Friends see your rank"
      />
    </RowGroup>
  );
}
