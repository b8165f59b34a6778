export { default as ProfileCard } from './ProfileCard';
export { default as ProfilePromptCard } from './ProfilePromptCard';
