export { BarRow } from './BarRow';
export { ChartHeading } from './ChartHeading';
export { getCompletionTone } from './completionTone';
export { useCurrentDates } from './useCurrentDates';
