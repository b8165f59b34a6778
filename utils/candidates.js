import i18next from 'i18next';
import apiRules from '../constants/apiRules.json';
import { formatFullName, joinDetails } from './formatting';
import { getJapanDate } from './japanTime';
import { createSearchMatcher, foldSearchText } from './text';

export const STAGES = apiRules.enums.Stage;

export const DEFAULT_FILTERS = { searchText: '', group: 'all', stage: null };

/** How the profile last reached the company. */
export function getSource(candidate) {
  return candidate.interviewed ? 'interviewed' : 'interested';
}

const PREDICATE_BY_GROUP = {
  all: () => true,
  interviewed: candidate => candidate.interviewed,
  interested: candidate => !candidate.interviewed,
  unread: candidate => candidate.thread.unreadCount > 0,
};

export const GROUPS = Object.keys(PREDICATE_BY_GROUP);

function buildSearchText({ profile, note }) {
  const fields = [
    formatFullName(profile),
    profile.kana,
    profile.currentJob,
    i18next.t(`jobCategories.${profile.desiredCategory}`),
    ...profile.skills,
    note,
  ];
  return foldSearchText(fields.join('|'));
}

export function filterCandidates(candidates, { searchText, group, stage }) {
  const matchesSearch = createSearchMatcher(searchText);
  return candidates.filter(
    candidate =>
      PREDICATE_BY_GROUP[group](candidate) &&
      (!stage || candidate.stage === stage) &&
      (!searchText || matchesSearch(buildSearchText(candidate))),
  );
}

function sortNewestFirst(candidates, getTimestamp) {
  return [...candidates].sort(
    (first, second) =>
      Date.parse(getTimestamp(second)) - Date.parse(getTimestamp(first)),
  );
}

export function sortByActivity(candidates) {
  return sortNewestFirst(candidates, ({ thread }) => thread.lastActivityAt);
}

/** The candidate who scanned the booth code at `fair` most recently, if any. */
export function findLatestArrival(candidates, fair) {
  const arrivals = candidates.filter(
    ({ fairTitle, sharedAt }) =>
      fairTitle === fair.title && getJapanDate(sharedAt) === fair.date,
  );
  return sortNewestFirst(arrivals, ({ sharedAt }) => sharedAt)[0];
}

/** The current job and experience, or the desired job if there is no current one. */
export function formatCareer({ currentJob, yearsExperience, desiredCategory }) {
  const { t } = i18next;
  const experience =
    yearsExperience !== null &&
    t('common.yearCount', { count: yearsExperience });
  const job =
    currentJob ||
    t('candidates.desiredJob', { job: t(`jobCategories.${desiredCategory}`) });
  return joinDetails(job, currentJob && experience);
}
