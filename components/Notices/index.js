export { default as NoticeBell } from './NoticeBell';
export { default as NoticeRow } from './NoticeRow';
