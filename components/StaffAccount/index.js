export { default as CompanyLogoCard } from './CompanyLogoCard';
export { default as DisplayNameCard } from './DisplayNameCard';
export { default as StaffCard } from './StaffCard';
