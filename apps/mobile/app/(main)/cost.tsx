import { CostOverview } from '~/components/domain/cost/cost-overview';
import { Screen } from '~/components/layout/screen';

export default function CostRoute() {
  return (
    <Screen title="Cost">
      <CostOverview />
    </Screen>
  );
}
