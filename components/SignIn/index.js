export { default as CodeStep } from './CodeStep';
export { default as EmailStep } from './EmailStep';
