import type { Entry } from '@pouch/shared/entries/schemas';
import { spendOn } from '@pouch/shared/entries/spend';
import { limitOn } from '@pouch/shared/goals/limit';
import { Column, Row } from '~/components/layout/stack';
import { Text } from '~/components/ui/text';
import { useMe, useToday } from '~/hooks/use-account';
import { formatMg, formatPouches, formatSpend } from '~/lib/format';
import { useIsDownloading } from '../sync/download-progress';
import { LimitBar } from './limit-bar';
import { SinceLast } from './since-last';

function standing(count: number, limit: number) {
  if (count === limit) return "At today's limit";
  return count < limit ? `${limit - count} left today` : `${count - limit} over today's limit`;
}

/** "30 mg · $1.50". A total that leaves entries out says so. */
function amounts(entries: Entry[]) {
  const strengths = entries.flatMap(({ strengthMg }) => strengthMg ?? []);
  const nicotine = formatMg(strengths.reduce((sum, mg) => sum + mg, 0));
  const spend = spendOn(entries);
  const unpriced = entries.filter(({ unitCost }) => unitCost === null).length;
  const parts = [
    strengths.length > 0 && (strengths.length < entries.length ? `at least ${nicotine}` : nicotine),
    formatSpend(spend),
    spend.length > 0 && unpriced > 0 && `price not set for ${unpriced}`,
  ];
  return parts.filter(Boolean).join(' · ');
}

export function TodaySummary() {
  const { day, entries, lastLoggedAt } = useToday();
  const limit = limitOn(useMe().goals, day);
  const count = entries.length;
  // Old entries come down first, so until the end the latest one here may be years old.
  const knowsLast = !useIsDownloading() || count > 0;
  const unit = count === 1 ? 'pouch' : 'pouches';
  const spoken = `${formatPouches(count)} today${limit === null ? '' : `, limit ${limit}`}`;

  return (
    <Column gap={12}>
      <Row align="end" wrap>
        <Row accessible role="group" aria-label={spoken} aria-live="polite" align="baseline">
          <Text testID="today-count" variant="display">
            {count}
          </Text>
          <Text variant="subheading" weight="regular" tone="secondary">
            {limit === null ? unit : `of ${limit}`}
          </Text>
        </Row>
        {knowsLast && lastLoggedAt && <SinceLast loggedAt={lastLoggedAt} />}
      </Row>
      {limit !== null && <LimitBar count={count} limit={limit} />}
      {(limit !== null || count > 0) && (
        <Row justify="between" wrap>
          {limit !== null && (
            <Text variant="small" tone={count > limit ? 'warning' : 'secondary'}>
              {standing(count, limit)}
            </Text>
          )}
          {count > 0 && (
            <Text variant="small" tone="secondary">
              {amounts(entries)}
            </Text>
          )}
        </Row>
      )}
    </Column>
  );
}
