export { default as ProfileEditor } from './ProfileEditor';
export { default as ProfileForm } from './ProfileForm';
