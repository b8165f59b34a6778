import { queryOptions } from '@tanstack/react-query';
import {
  fetchAllCandidates,
  fetchCandidate,
  updateCandidate,
} from './candidates';
import { queryClient } from './queryClient';
import queryKeys from './queryKeys';

// Keeps the cached candidate list current, one candidate at a time. A "change"
// is a function from the list to the new list.

const listFilter = { queryKey: queryKeys.candidates };
const changeLogsOfRunningFetches = new Set();
const lastTaskByThreadId = new Map();

/** A page can predate a change made during the fetch, so those are replayed. */
async function fetchListWithChanges() {
  const changeLog = [];
  changeLogsOfRunningFetches.add(changeLog);
  try {
    const candidates = await fetchAllCandidates();
    return changeLog.reduce((list, change) => change(list), candidates);
  } finally {
    changeLogsOfRunningFetches.delete(changeLog);
  }
}

export const candidateListOptions = queryOptions({
  queryKey: queryKeys.candidates,
  queryFn: fetchListWithChanges,
});

function applyChange(change) {
  changeLogsOfRunningFetches.forEach(changeLog => changeLog.push(change));
  queryClient.setQueryData(queryKeys.candidates, list => list && change(list));
}

const findListQuery = () => queryClient.getQueryCache().find(listFilter);

/**
 * Applies the change that `loadChange` resolves to. A candidate's tasks run in
 * order, so that a slow response cannot overwrite a later event.
 */
function enqueueChange(threadId, loadChange) {
  const listQuery = findListQuery();
  async function runTask() {
    const change = await loadChange();
    // Sign-out replaces the query, and the next user must not get this change.
    if (findListQuery() === listQuery) applyChange(change);
  }
  const lastTask = lastTaskByThreadId.get(threadId) ?? Promise.resolve();
  const task = lastTask.then(runTask, runTask);
  lastTaskByThreadId.set(threadId, task);
  return task;
}

const createRemoval = threadId => list =>
  list.filter(candidate => candidate.threadId !== threadId);

const createUpsert = candidate => list => [
  candidate,
  ...createRemoval(candidate.threadId)(list),
];

/** Fetches one candidate. If that fails, the whole list is fetched again. */
export async function refreshCandidate(threadId) {
  try {
    await enqueueChange(threadId, () =>
      fetchCandidate(threadId).then(createUpsert, error => {
        if (error.code !== 'not_found') throw error;
        return createRemoval(threadId);
      }),
    );
  } catch {
    queryClient.invalidateQueries(listFilter);
  }
}

export function saveCandidate(threadId, changes) {
  return enqueueChange(threadId, async () =>
    createUpsert(await updateCandidate(threadId, changes)),
  );
}

/** Stores the payload of a `thread:update` event. */
export function storeCandidateThread({ company, ...thread }) {
  const patchCandidate = candidate =>
    candidate?.threadId === thread.id ? { ...candidate, thread } : candidate;
  queryClient.setQueryData(queryKeys.candidate(thread.id), patchCandidate);
  return enqueueChange(thread.id, () => list => list.map(patchCandidate));
}
