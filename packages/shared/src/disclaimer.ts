export const DISCLAIMER =
  'Not a medical service: insights are general information only. Consult a health professional.';
