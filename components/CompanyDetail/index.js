export { default as CompanyOverview } from './CompanyOverview';
export { default as InterestButton } from './InterestButton';
export { default as PositionList } from './PositionList';
