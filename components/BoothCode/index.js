export { default as BoothChoice } from './BoothChoice';
export { default as ExpiredCode } from './ExpiredCode';
export { default as LiveBooth } from './LiveBooth';
export { default as NoFairToday } from './NoFairToday';
export { default as ReplaceCodeButton } from './ReplaceCodeButton';
