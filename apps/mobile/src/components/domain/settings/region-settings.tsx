import { timezoneChoices, zoneCity } from '@pouch/shared/profile/choices';
import Globe from 'lucide-react-native/icons/globe';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState } from 'react';
import { Section } from '~/components/layout/section';
import { ListRow, SwitchRow } from '~/components/patterns/list-row';
import { RowGroup } from '~/components/patterns/row-group';
import { useAccount, useTimezone } from '~/hooks/use-account';
import { useProfileChange } from '~/hooks/use-profile-change';
import { ChoiceSheet } from './choice-sheet';
import { CurrencyRow } from './currency-row';

export function RegionSettings() {
  const account = useAccount();
  const timezone = useTimezone();
  const { profile, change } = useProfileChange();
  const [isChoosingZone, setChoosingZone] = useState(false);

  function followPhone(follows: boolean) {
    // A refresh is what tells the server which zone the phone is in.
    if (follows) change({ timezonePinned: false }, { onSuccess: () => void account.refresh() });
    else change({ timezonePinned: true, timezone });
  }

  return (
    <Section
      label="Currency and time"
      note="Neither changes the past: logged pouches keep their day, and prices their currency."
    >
      <RowGroup>
        <CurrencyRow value={profile.currency} onChange={(currency) => change({ currency })} />
        <ListRow
          icon={Globe}
          title="Time zone"
          value={zoneCity(timezone)}
          onPress={() => setChoosingZone(true)}
        />
        <SwitchRow
          icon={Smartphone}
          title="Follow the phone's zone"
          value={!profile.timezonePinned}
          onChange={followPhone}
        />
      </RowGroup>
      <ChoiceSheet
        open={isChoosingZone}
        title="Time zone"
        searchLabel="Search cities"
        choices={timezoneChoices}
        value={timezone}
        onChoose={(chosen) => change({ timezone: chosen, timezonePinned: true })}
        onClose={() => setChoosingZone(false)}
      />
    </Section>
  );
}
