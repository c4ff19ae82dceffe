export const EMPLOYER_ACTIONS = [
  'send-route',
  'send-safety-event',
  'send-score',
  'pull-payroll',
] as const;
export type EmployerAction = (typeof EMPLOYER_ACTIONS)[number];

export interface EmployerLogEntry {
  id: string;
  title: string;
  detail: string;
}
