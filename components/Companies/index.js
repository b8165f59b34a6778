export { default as BookmarkButton } from './BookmarkButton';
export { default as CompanyCard } from './CompanyCard';
export { default as CompanyHeading } from './CompanyHeading';
export { default as ExhibitBadges } from './ExhibitBadges';
export { default as ExhibitorSkeleton } from './ExhibitorSkeleton';
export { default as FairExhibitors } from './FairExhibitors';
export { default as FairSelector } from './FairSelector';
export { default as ProfileShareSheet } from './ProfileShareSheet';
