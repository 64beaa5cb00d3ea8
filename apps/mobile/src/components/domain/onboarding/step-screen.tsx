import { goToStep, ONBOARDING_STEPS, type OnboardingStep } from '@pouch/core/profile/onboarding';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Page } from '~/components/layout/page';
import { ScreenFrame } from '~/components/layout/screen';
import { Column, Row } from '~/components/layout/stack';
import { IconButton } from '~/components/ui/icon-button';
import { onBack } from '~/components/ui/on-back';
import { ProgressBar } from '~/components/ui/progress-bar';
import { Text } from '~/components/ui/text';
import { useIsCramped } from '~/components/ui/text-scale';
import { useAccount } from '~/hooks/use-account';
import { askToDiscard } from '~/hooks/use-discard-guard';

type Props = {
  step: OnboardingStep;
  title: string;
  line: string;
  footer: ReactNode;
  /** Going back then asks first. */
  dirty?: boolean;
  /** Where going back leads, if not to the step before. */
  onPrevious?: () => void;
  children: ReactNode;
};

export function StepScreen({ step, title, line, footer, dirty, onPrevious, children }: Props) {
  const account = useAccount();
  const index = ONBOARDING_STEPS.indexOf(step);
  const previous = ONBOARDING_STEPS[index - 1];

  async function stepBack() {
    if (!previous || (dirty && !(await askToDiscard()))) return;
    if (onPrevious) onPrevious();
    else goToStep(account, previous);
  }
  // Registered once, so that it never gets ahead of a sheet that is opened over this screen.
  const onBackButton = useEffectEvent(() => void stepBack());
  useEffect(() => previous && onBack(onBackButton), [previous]);

  const isCramped = useIsCramped();
  const count = `Step ${index + 1} of ${ONBOARDING_STEPS.length}`;

  return (
    <ScreenFrame>
      <Column gap={0} className="px-gutter pb-5 pt-2">
        <Row gap={0} className={previous ? '-ml-3.5 min-h-touch' : 'min-h-touch'}>
          {previous && (
            <IconButton icon={ChevronLeft} label="Back" onPress={() => void stepBack()} />
          )}
          <Text variant="small" tone="secondary" grow>
            {count}
          </Text>
          {previous && !isCramped && (
            <Text variant="small" tone="muted">
              Optional
            </Text>
          )}
        </Row>
        <ProgressBar label={count} value={index + 1} max={ONBOARDING_STEPS.length} />
      </Column>
      <Page footer={footer} gap={24}>
        <Column gap={8}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text tone="secondary">{line}</Text>
        </Column>
        {children}
      </Page>
    </ScreenFrame>
  );
}
