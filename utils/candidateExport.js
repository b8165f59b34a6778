import i18next from 'i18next';
import Papa from 'papaparse';
import { getSource } from './candidates';
import { getJapanDate, getJapanTime } from './japanTime';

// Without it, Japanese Excel reads the file as Shift_JIS.
const BYTE_ORDER_MARK = '\uFEFF';
// Papa Parse's own pattern misses full-width forms and multi-line cells.
const FORMULA_START = /^[\t\r]|^\s*[=+\-@＝＋－−＠]/;

/** Returns `yyyy/MM/dd HH:mm`, which Excel reads as a date. */
function formatTimestamp(timestamp) {
  const date = getJapanDate(timestamp).replace(/-/g, '/');
  return `${date} ${getJapanTime(timestamp)}`;
}

/** Years stay numbers, so that Excel can sort by them. */
function buildProfileCells(profile) {
  const { t } = i18next;
  return {
    familyName: profile.familyName,
    givenName: profile.givenName,
    kana: profile.kana,
    birthYear: profile.birthYear,
    prefecture: profile.prefecture && t(`prefectures.${profile.prefecture}`),
    currentJob: profile.currentJob,
    yearsExperience: profile.yearsExperience,
    desiredCategory: t(`jobCategories.${profile.desiredCategory}`),
    skills: profile.skills.join(t('common.listSeparator')),
    summary: profile.summary,
  };
}

function buildCandidateCells(candidate) {
  const { t } = i18next;
  const { thread } = candidate;
  return {
    source: t(`candidates.groups.${getSource(candidate)}`),
    fair: candidate.fairTitle,
    sharedAt: formatTimestamp(candidate.sharedAt),
    lastActivityAt: formatTimestamp(thread.lastActivityAt),
    stage: t(
      thread.closed
        ? 'candidates.deleted'
        : `candidates.stages.${candidate.stage}`,
    ),
    note: candidate.note,
  };
}

function labelCells(keyPrefix, cells) {
  return Object.entries(cells).map(([name, value]) => [
    i18next.t(`${keyPrefix}.${name}`),
    value,
  ]);
}

function buildRow(candidate) {
  return Object.fromEntries([
    ...labelCells('profileFields', buildProfileCells(candidate.profile)),
    ...labelCells('candidateExport.columns', buildCandidateCells(candidate)),
  ]);
}

/** @returns {{ name: string, text: string }} A CSV file in the user's language. */
export default function buildCandidateExport(candidates) {
  const table = Papa.unparse(candidates.map(buildRow), {
    newline: '\r\n',
    escapeFormulae: FORMULA_START,
  });
  return {
    name: i18next.t('candidateExport.fileName', { date: getJapanDate() }),
    text: BYTE_ORDER_MARK + table,
  };
}
