import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ScrollList } from '../components/common';
import { formatFullName } from '../utils/formatting';
import {
  buildCandidate,
  buildCandidatePage,
  openCandidateList,
} from './support/companyStaff';
import { buildRefusal, createDeferredReply } from './support/createFakeServer';
import {
  emitServerEvent,
  pressButton,
  pressControl,
  refuseSocket,
} from './support/steps';

const yamada = buildCandidate({ sharedAt: '2026-01-16T01:00:00Z' });
const sato = buildCandidate({
  profile: { familyName: '佐藤', givenName: '健', kana: 'サトウ ケン' },
  sharedAt: '2026-01-16T02:00:00Z',
  stage: 'selection',
});

// FlashList recycles rows, so their order in the tree is not the order on screen.
const listNames = () =>
  screen
    .UNSAFE_getByType(ScrollList)
    .props.data.map(({ profile }) => formatFullName(profile));

const waitForNames = names => waitFor(() => expect(listNames()).toEqual(names));

const emitCandidateUpdate = (socket, { threadId }) =>
  emitServerEvent(socket, 'candidate:update', { threadId });

const buildNewMessageEvent = ({ thread }) => ({
  ...thread,
  unreadCount: 7,
  lastActivityAt: '2026-01-16T03:00:00Z',
});

test('every page is listed, latest activity first', async () => {
  await openCandidateList([], {
    'GET /candidates': ({ params }) =>
      params.cursor
        ? buildCandidatePage([sato])
        : buildCandidatePage([yamada], 'next'),
  });

  await waitForNames(['佐藤 健', '山田 花子']);
});

test('a company without candidates is told how they arrive', async () => {
  await openCandidateList([]);

  expect(await screen.findByText('No candidates yet')).toBeOnTheScreen();
});

test('the stage filter narrows the list', async () => {
  await openCandidateList([yamada, sato]);

  await pressButton('Stage');
  await pressControl('radio', /Selection/);

  await waitForNames(['佐藤 健']);
});

test('clearing a search with no matches restores the list', async () => {
  await openCandidateList([yamada]);
  fireEvent.changeText(await screen.findByRole('searchbox'), 'welding');

  await pressButton('Clear filters');

  await waitForNames(['山田 花子']);
});

describe('live updates', () => {
  test('a new candidate is added without refetching the list', async () => {
    const { server, socket } = await openCandidateList([yamada], {
      [`GET /candidates/${sato.threadId}`]: sato,
    });

    await emitCandidateUpdate(socket, sato);

    await waitForNames(['佐藤 健', '山田 花子']);
    expect(server.listRequests('GET /candidates')).toHaveLength(1);
  });

  test('a candidate that the server no longer has is removed', async () => {
    const { socket } = await openCandidateList([yamada, sato]);

    await emitCandidateUpdate(socket, sato);

    await waitForNames(['山田 花子']);
  });

  test('a new message moves its candidate to the top', async () => {
    const { socket } = await openCandidateList([yamada, sato]);

    await emitServerEvent(
      socket,
      'thread:update',
      buildNewMessageEvent(yamada),
    );

    await waitForNames(['山田 花子', '佐藤 健']);
  });

  test('a slow list response keeps a candidate who arrived meanwhile', async () => {
    const listFetch = createDeferredReply();
    const { socket } = await openCandidateList([], {
      'GET /candidates': listFetch.promise,
      [`GET /candidates/${sato.threadId}`]: sato,
    });

    await emitCandidateUpdate(socket, sato);
    await listFetch.sendReply(buildCandidatePage([yamada]));

    await waitForNames(['佐藤 健', '山田 花子']);
  });

  test('a slow refetch does not bring back a removed candidate', async () => {
    const listFetch = createDeferredReply();
    const { server, socket } = await openCandidateList([sato]);
    server.replies['GET /candidates'] = listFetch.promise;

    await emitServerEvent(socket, 'connect');
    await emitCandidateUpdate(socket, sato);
    await listFetch.sendReply(buildCandidatePage([yamada, sato]));

    await waitForNames(['山田 花子']);
  });

  test('a slow candidate response keeps a later unread count', async () => {
    const candidateFetch = createDeferredReply();
    const { socket } = await openCandidateList([yamada], {
      [`GET /candidates/${sato.threadId}`]: candidateFetch.promise,
    });

    await emitCandidateUpdate(socket, sato);
    await emitServerEvent(socket, 'thread:update', buildNewMessageEvent(sato));
    await candidateFetch.sendReply(sato);

    expect(await screen.findByLabelText('7 unread')).toBeOnTheScreen();
  });

  test('a first fetch that predates the connection is repeated', async () => {
    const firstFetch = createDeferredReply();
    const { server, socket } = await openCandidateList([], {
      'GET /candidates': firstFetch.promise,
    });

    server.replies['GET /candidates'] = buildCandidatePage([sato]);
    await emitServerEvent(socket, 'connect');
    await firstFetch.sendReply(buildCandidatePage([]));

    await waitForNames(['佐藤 健']);
  });

  test('a failed candidate fetch is made up for by the list', async () => {
    const { server, socket } = await openCandidateList([yamada], {
      [`GET /candidates/${sato.threadId}`]: buildRefusal('internal_error'),
    });

    server.replies['GET /candidates'] = buildCandidatePage([yamada, sato]);
    await emitCandidateUpdate(socket, sato);

    await waitForNames(['佐藤 健', '山田 花子']);
  });
});

describe('export', () => {
  test('the file is built from fresh data', async () => {
    const { server, adapters } = await openCandidateList([yamada, sato]);
    server.replies['GET /candidates'] = buildCandidatePage([yamada]);

    await pressButton('Export candidates');
    await pressButton('Export CSV');

    const [{ text }] = adapters.files.shareCsv.mock.lastCall;
    expect(text).toContain('山田');
    expect(text).not.toContain('佐藤');
  });

  test('a failed fetch shares no file', async () => {
    const { server, adapters } = await openCandidateList([yamada]);
    server.replies['GET /candidates'] = buildRefusal('database_unavailable');

    await pressButton('Export candidates');
    await pressButton('Export CSV');

    expect(await screen.findByText(/service is busy/)).toBeOnTheScreen();
    expect(adapters.files.shareCsv).not.toHaveBeenCalled();
  });

  test('exported files are deleted when the session ends', async () => {
    const { socket, adapters } = await openCandidateList([yamada]);
    adapters.files.deleteExports.mockClear();

    await refuseSocket(socket);

    expect(adapters.files.deleteExports).toHaveBeenCalled();
  });
});
