import { randomUUID } from 'node:crypto';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { reportUnreachable } from '../services/connectivity';
import {
  buildRefusal,
  createDeferredReply,
  TIMEOUT,
} from './support/createFakeServer';
import { buildExhibit, buildPosition } from './support/exhibitors';
import { buildFair } from './support/factories';
import renderApp from './support/renderApp';
import { openTab, performAction, pressButton } from './support/steps';

const fair = buildFair();
const nagara = buildExhibit({
  fairId: fair.id,
  engineerHiring: true,
  positions: [buildPosition()],
});
const kiso = buildExhibit({
  fairId: fair.id,
  boothNo: 'B-3',
  name: 'Kisogawa Precision',
  industry: 'machinery',
  summary: 'Engine parts',
});
const EXHIBITS_ROUTE = `GET /fairs/${fair.id}/exhibits`;
const BOOKMARK_PATH = `/bookmarks/${nagara.companyId}`;
const INTEREST_ROUTE = `POST /companies/${nagara.companyId}/interest`;

async function renderCompanies(replies) {
  const app = await renderApp({
    replies: {
      'GET /fairs': { fairs: [fair] },
      [EXHIBITS_ROUTE]: { exhibits: [nagara, kiso], published: true },
      [`GET /companies/${nagara.companyId}`]: {
        company: nagara.company,
        exhibits: [nagara],
      },
      ...replies,
    },
  });
  await openTab('Companies');
  return app;
}

async function renderCompanyDetail(replies) {
  const app = await renderCompanies(replies);
  fireEvent.press(await screen.findByText('Nagara Systems'));
  await screen.findByText('Open positions');
  return app;
}

const findBookmarkToggle = state =>
  screen.findByRole('checkbox', { name: 'Bookmark Nagara Systems', ...state });

async function searchFor(text) {
  fireEvent.changeText(await screen.findByRole('searchbox'), text);
}

describe('the company list', () => {
  test('narrows as the seeker types, and counts the matches', async () => {
    await renderCompanies();

    await searchFor('backend');

    expect(screen.getByText('1 of 2 companies')).toBeOnTheScreen();
    expect(screen.queryByText('Kisogawa Precision')).toBeNull();
  });

  test('filters by the industry chosen in the sheet', async () => {
    await renderCompanies();

    await pressButton('Industry');
    fireEvent.press(await screen.findByRole('radio', { name: /Machinery/ }));

    expect(screen.getByText('Kisogawa Precision')).toBeOnTheScreen();
    expect(screen.queryByText('Nagara Systems')).toBeNull();
  });

  test('offers to clear filters that match nothing', async () => {
    await renderCompanies();
    await searchFor('astronaut');

    await pressButton('Clear filters');

    expect(await screen.findByText('2 companies')).toBeOnTheScreen();
  });

  test('marks the companies that interviewed the seeker', async () => {
    await renderCompanies({
      'GET /interviews': { interviews: [{ companyId: kiso.companyId }] },
    });

    const row = await screen.findByRole('button', { name: 'Interviewed' });

    expect(row).toHaveTextContent(/Kisogawa Precision/);
  });

  test('gives the publication date of unpublished exhibitors', async () => {
    await renderCompanies({
      [EXHIBITS_ROUTE]: {
        exhibits: [],
        published: false,
        publishAt: '2099-03-05T15:00:00Z',
      },
    });

    expect(await screen.findByText('Coming on Mar 6, 2099')).toBeOnTheScreen();
  });

  test('shows the exhibitors of the fair chosen in the selector', async () => {
    const laterFair = buildFair({ title: 'Spring Fair', date: '2099-03-20' });
    await renderCompanies({
      'GET /fairs': { fairs: [fair, laterFair] },
      [`GET /fairs/${laterFair.id}/exhibits`]: {
        exhibits: [buildExhibit({ name: 'Owari Energy' })],
        published: true,
      },
    });

    await pressButton(`Fair: ${fair.title}`);
    fireEvent.press(await screen.findByRole('radio', { name: /Spring Fair/ }));

    expect(await screen.findByText('Owari Energy')).toBeOnTheScreen();
  });
});

describe('a bookmark', () => {
  test('shows before the server answers', async () => {
    const reply = createDeferredReply();
    await renderCompanies({ [`PUT ${BOOKMARK_PATH}`]: reply.promise });

    fireEvent.press(await findBookmarkToggle());

    expect(await findBookmarkToggle({ checked: true })).toBeOnTheScreen();
    await reply.sendReply({});
  });

  test('is taken back, with the reason, when the server refuses it', async () => {
    await renderCompanies({
      [`PUT ${BOOKMARK_PATH}`]: buildRefusal('not_found'),
    });

    fireEvent.press(await findBookmarkToggle());

    await screen.findByText('This is no longer available.');
    expect(await findBookmarkToggle({ checked: false })).toBeOnTheScreen();
  });

  test('is not sent offline, and says why', async () => {
    const { server } = await renderCompanies({ 'GET /health': TIMEOUT });
    const toggle = await findBookmarkToggle();
    await performAction(reportUnreachable);

    fireEvent.press(toggle);

    await screen.findByText("Available when you're back online");
    expect(server.listRequests(`PUT ${BOOKMARK_PATH}`)).toEqual([]);
  });

  test('can be removed from the bookmark list', async () => {
    let bookmarks = [nagara.company];
    await renderApp({
      replies: {
        'GET /bookmarks': () => ({ bookmarks }),
        [`DELETE ${BOOKMARK_PATH}`]: () => {
          bookmarks = [];
          return {};
        },
      },
    });
    await openTab('My page');
    await pressButton(/Bookmarks/);

    fireEvent.press(await findBookmarkToggle({ checked: true }));

    expect(await screen.findByText('No bookmarks yet')).toBeOnTheScreen();
  });
});

describe('the company detail', () => {
  test('shows the booth and the positions', async () => {
    await renderCompanyDetail();

    expect(screen.getByText('A-15')).toBeOnTheScreen();
    expect(screen.getByText('¥4.8M–7.2M a year')).toBeOnTheScreen();
  });

  test('shares nothing when the consent sheet is cancelled', async () => {
    const { server } = await renderCompanyDetail();
    await pressButton('I want to hear more');
    await screen.findByText('ヤマダ ハナコ');

    await pressButton('Cancel');

    expect(server.listRequests(INTEREST_ROUTE)).toEqual([]);
  });

  test('opens the chat after consent', async () => {
    const threadId = randomUUID();
    const { server } = await renderCompanyDetail({
      [INTEREST_ROUTE]: { threadId },
    });
    await pressButton('I want to hear more');

    await pressButton('Send profile');

    await waitFor(() =>
      expect(server.listRequests(`GET /threads/${threadId}`)).not.toEqual([]),
    );
  });

  test('keeps the consent sheet open when sending fails', async () => {
    await renderCompanyDetail({
      [INTEREST_ROUTE]: buildRefusal('database_unavailable'),
    });
    await pressButton('I want to hear more');

    await pressButton('Send profile');

    await screen.findByText('The service is busy. Try again in a moment.');
    expect(screen.getByRole('button', { name: 'Send profile' })).toBeEnabled();
  });
});
