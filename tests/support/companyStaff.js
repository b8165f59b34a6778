import { randomUUID } from 'node:crypto';
import { act } from '@testing-library/react-native';
import { openTab } from './accountSteps';
import { buildAccount, buildFair, buildProfile } from './factories';
import renderApp from './renderApp';

export function buildCandidate({ profile, thread, ...overrides } = {}) {
  const threadId = randomUUID();
  const sharedAt = overrides.sharedAt ?? '2026-01-16T01:41:00Z';
  return {
    threadId,
    thread: {
      id: threadId,
      openedBy: 'interview',
      lastActivityAt: sharedAt,
      lastMessage: null,
      lastSequence: 0,
      unreadCount: 0,
      peerReadSequence: 0,
      blocked: false,
      closed: false,
      ...thread,
    },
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

export const emitServerEvent = (socket, eventName, payload) =>
  act(async () => socket.emit(eventName, payload));

/** A fake server's reply that stays pending until `sendReply` is called. */
export function createDeferredReply() {
  let resolveReply;
  const reply = new Promise(resolve => {
    resolveReply = resolve;
  });
  return {
    handler: () => reply,
    sendReply: body => act(async () => resolveReply(body)),
  };
}
