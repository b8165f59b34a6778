import { randomUUID } from 'node:crypto';
import {
  buildAccount,
  buildFair,
  buildProfile,
  buildThreadState,
} from './factories';
import renderApp from './renderApp';
import { openTab } from './steps';

export function buildCandidate({ profile, thread, ...overrides } = {}) {
  const threadId = randomUUID();
  const sharedAt = overrides.sharedAt ?? '2026-01-16T01:41:00Z';
  return {
    threadId,
    thread: buildThreadState({
      id: threadId,
      openedBy: 'interview',
      lastActivityAt: sharedAt,
      ...thread,
    }),
    profile: buildProfile(profile),
    sharedAt,
    interviewed: true,
    fairTitle: buildFair().title,
    stage: 'new',
    note: '',
    ...overrides,
  };
}

export const buildBoothCode = ({ fair = buildFair(), ...overrides } = {}) => ({
  exhibitId: randomUUID(),
  fairId: fair.id,
  fair,
  boothNo: 'A-15',
  code: randomUUID(),
  validOn: fair.date,
  interviewCount: 0,
  ...overrides,
});

export const buildCandidatePage = (candidates, nextCursor = null) => ({
  candidates,
  nextCursor,
});

export const renderCompanyApp = replies =>
  renderApp({ account: buildAccount({ role: 'company_staff' }), replies });

export async function openCandidateList(candidates, replies) {
  const app = await renderCompanyApp({
    'GET /candidates': buildCandidatePage(candidates),
    ...replies,
  });
  await openTab(/Candidates/);
  return app;
}
