export { default as RenderErrorBoundary } from './RenderErrorBoundary';
