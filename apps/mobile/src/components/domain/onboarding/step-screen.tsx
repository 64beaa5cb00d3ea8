import { goToStep, ONBOARDING_STEPS, type OnboardingStep } from '@pouch/core/profile/onboarding';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useEffect, useMemo, type ReactNode } from 'react';
import { Page } from '~/components/layout/page';
import { ScreenFrame } from '~/components/layout/screen';
import { Column, Row } from '~/components/layout/stack';
import { IconButton } from '~/components/ui/icon-button';
import { onBack } from '~/components/ui/on-back';
import { ProgressBar } from '~/components/ui/progress-bar';
import { Text } from '~/components/ui/text';
import { useAccount } from '~/hooks/use-account';

type Props = {
  step: OnboardingStep;
  title: string;
  line: string;
  footer: ReactNode;
  children: ReactNode;
};

export function StepScreen({ step, title, line, footer, children }: Props) {
  const account = useAccount();
  const index = ONBOARDING_STEPS.indexOf(step);
  const previous = ONBOARDING_STEPS[index - 1];
  const stepBack = useMemo(
    () => previous && (() => goToStep(account, previous)),
    [account, previous],
  );
  useEffect(() => stepBack && onBack(stepBack), [stepBack]);
  const count = `Step ${index + 1} of ${ONBOARDING_STEPS.length}`;

  return (
    <ScreenFrame>
      <Column gap={0} className="px-gutter pb-5 pt-2">
        <Row gap={0} className={stepBack ? '-ml-3.5 min-h-touch' : 'min-h-touch'}>
          {stepBack && <IconButton icon={ChevronLeft} label="Back" onPress={stepBack} />}
          <Text variant="small" tone="secondary" grow>
            {count}
          </Text>
          {previous && (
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
