import { create } from 'zustand';
import { Column } from '../layout/stack';
import { Button } from '../ui/button';
import { Sheet } from '../ui/sheet';
import { Text } from '../ui/text';

type Question = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
};

type Asked = Question & { answer: (confirmed: boolean) => void };

const useQuestion = create<{ asked?: Asked }>(() => ({}));

/** Asks a yes-or-no question. Dismissing it, or asking another, answers no. */
export function confirm(question: Question): Promise<boolean> {
  useQuestion.getState().asked?.answer(false);
  return new Promise((resolve) => {
    const answer = (confirmed: boolean) => {
      useQuestion.setState({ asked: undefined });
      resolve(confirmed);
    };
    useQuestion.setState({ asked: { ...question, answer } });
  });
}

export function ConfirmHost() {
  const { asked } = useQuestion();
  if (!asked) return null;
  const { title, message, confirmLabel, cancelLabel = 'Cancel', danger, answer } = asked;
  return (
    <Sheet open title={title} onClose={() => answer(false)}>
      <Text tone="secondary">{message}</Text>
      {/* Cancel is lowest, where a stray tap meant for the button beneath the sheet lands. */}
      <Column gap={8}>
        <Button
          variant={danger ? 'danger' : 'primary'}
          label={confirmLabel}
          onPress={() => answer(true)}
        />
        <Button variant="outline" label={cancelLabel} onPress={() => answer(false)} />
      </Column>
    </Sheet>
  );
}
