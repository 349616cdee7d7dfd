export { CentreField } from './CentreField';
export { CentreFilter } from './CentreFilter';
export { selectCentre, selectCentres } from './centresSlice';
export { toCentreDate, toCentreTimestamp } from './centreTime';
export { useCentreFilter, useCentres } from './useCentres';
