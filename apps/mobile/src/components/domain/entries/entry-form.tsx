import { earliestDayToAdd } from '@pouch/shared/entries/rules';
import { Grid } from '~/components/layout/grid';
import { ChipGroup } from '~/components/patterns/chip-group';
import { FormField } from '~/components/patterns/form';
import { SubmitButton } from '~/components/patterns/submit-button';
import { DateField, TimeField } from '~/components/ui/date-time-fields';
import { Field } from '~/components/ui/field';
import { useDay } from '~/hooks/use-account';
import { useSheetDiscardGuard } from '~/hooks/use-discard-guard';
import { ProductField } from './product-field';
import { type EntrySubject, strengthText, useEntryForm } from './use-entry-form';

const QUICK_TIMES = [
  { value: 0, label: 'Now' },
  { value: 15, label: '15 min ago' },
  { value: 30, label: '30 min ago' },
  { value: 60, label: '1 h ago' },
  { value: null, label: 'Pick a time' },
];

export function EntryForm({ subject, onDone }: { subject: EntrySubject; onDone: () => void }) {
  const form = useEntryForm(subject, onDone);
  useSheetDiscardGuard(form);
  const today = useDay();
  const { values, setValue, errorOf } = form;
  const earliest = earliestDayToAdd(today);

  return (
    <>
      <ProductField
        value={values.product}
        onChange={(product) => {
          setValue('product', product);
          setValue('strength', strengthText(product?.strengthMg));
        }}
      />
      <FormField
        form={form}
        name="strength"
        label="Strength"
        suffix="mg per pouch"
        inputMode="decimal"
        maxLength={12}
      />
      {!subject.entry && (
        <Field label="When">
          <ChipGroup
            label="When"
            options={QUICK_TIMES}
            value={values.minutesAgo}
            onChange={(minutes) => setValue('minutesAgo', minutes)}
          />
        </Field>
      )}
      {values.minutesAgo === null && (
        <Grid>
          <DateField
            label="Day"
            value={values.day}
            // A native picker would move an older entry's day up to its minimum.
            min={values.day < earliest ? values.day : earliest}
            max={values.day > today ? values.day : today}
            error={errorOf('day')}
            onChange={(day) => setValue('day', day)}
          />
          <TimeField
            label="Time"
            value={values.time}
            error={errorOf('time')}
            onChange={(time) => setValue('time', time)}
          />
        </Grid>
      )}
      <SubmitButton form={form} label={subject.entry ? 'Save entry' : 'Log it'} />
    </>
  );
}
