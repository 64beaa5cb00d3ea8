/** Values are readings of a calendar or a clock, in no zone: `2026-09-15` or `20:05`. */
export type ClockInputProps = {
  mode: 'date' | 'time';
  label: string;
  value: string;
  onChange: (value: string) => void;
  min?: string;
  max?: string;
};
