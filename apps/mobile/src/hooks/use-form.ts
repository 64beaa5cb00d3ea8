import { useFormik } from 'formik';
import { useRef, useState } from 'react';
import type { z } from 'zod';
import { messageOf } from '~/lib/message-of';

export type Form<Values> = {
  values: Values;
  setValue: <Name extends keyof Values & string>(name: Name, value: Values[Name]) => void;
  errorOf: (name: keyof Values & string) => string | undefined;
  /** A failure that belongs to no one field. */
  error?: string;
  submit: () => void;
  reset: () => void;
  busy: boolean;
  dirty: boolean;
};

type Options<Values, Parsed> = {
  schema: z.ZodType<Parsed>;
  initialValues: Values;
  /** A thrown error's message is shown, beside the field that its `field` property names. */
  onSubmit: (parsed: Parsed) => unknown;
};

type Problem = { field: unknown; message: string };

/** Fields are checked from the first submit on, so that nobody is corrected while typing. */
export function useForm<Values extends object, Parsed>({
  schema,
  initialValues,
  onSubmit,
}: Options<Values, Parsed>): Form<Values> {
  const [refusal, setRefusal] = useState<Problem>();
  const submitting = useRef(false);

  const formik = useFormik({
    initialValues,
    onSubmit: async (values) => {
      const parsed = schema.safeParse(values);
      if (!parsed.success) return;
      try {
        await onSubmit(parsed.data);
      } catch (error) {
        const field = error instanceof Error && 'field' in error ? error.field : undefined;
        setRefusal({ field, message: messageOf(error) });
      }
    },
  });

  const issues = formik.submitCount > 0 ? schema.safeParse(formik.values).error?.issues : undefined;
  const problems: Problem[] = (issues ?? []).map(({ path, message }) => ({
    field: path[0],
    message,
  }));
  if (refusal) problems.push(refusal);
  const fieldNames: unknown[] = Object.keys(formik.values);

  return {
    values: formik.values,
    setValue: (name, value) => {
      setRefusal(undefined);
      void formik.setFieldValue(name, value);
    },
    errorOf: (name) => problems.find(({ field }) => field === name)?.message,
    error: problems.find(({ field }) => !fieldNames.includes(field))?.message,
    submit: () => {
      if (submitting.current) return;
      submitting.current = true;
      setRefusal(undefined);
      void formik.submitForm().finally(() => {
        submitting.current = false;
      });
    },
    reset: () => {
      setRefusal(undefined);
      formik.resetForm();
    },
    busy: formik.isSubmitting,
    dirty: formik.dirty,
  };
}
