import createRecruiting from '../support/createRecruiting';
import { setAirplaneMode } from '../support/device';
import { expect } from '../support/fixtures';
import defineGallery from '../support/gallery';
import { getButton, getField, getText, openTab } from '../support/locators';
import { failRequests, stallRequests } from '../support/network';

const LIST_REQUESTS = /\/(candidates\?|booth-codes)/;

async function openList(openPhone, staff, texts) {
  const phone = await openPhone(staff);
  await openTab(phone, texts.tabs.candidates);
  return phone;
}

defineGallery(
  'candidate list',
  async ({ scenario, openPhone, capture, texts, language }) => {
    const { staff, addCandidates } = await createRecruiting(scenario, language);
    const [, sato, , ito] = await addCandidates();
    await scenario.callApi(staff, `PATCH /candidates/${sato.threadId}`, {
      stage: 'selection',
    });
    await scenario.callApi(staff, `PATCH /candidates/${ito.threadId}`, {
      stage: 'follow_up',
    });
    const phone = await openList(openPhone, staff, texts);
    await expect(getText(phone, '加藤 由紀')).toBeVisible();
    await capture(phone, 'candidates');

    await getButton(phone, texts.candidateExport.title).click();
    await capture(phone, 'candidates-export');
    await getButton(phone, texts.common.cancel).click();

    await getButton(phone, texts.candidates.stage).click();
    await capture(phone, 'candidates-stage');
    await phone
      .getByRole('radio', { name: texts.candidates.stages.declined })
      .click();
    await capture(phone, 'candidates-no-matches');

    await getButton(phone, texts.common.clearFilters).click();
    await setAirplaneMode(phone, true);
    await capture(phone, 'candidates-offline');
  },
);

defineGallery(
  'candidate detail',
  async ({ scenario, openPhone, capture, texts, language }) => {
    const { sample, staff, addCandidates } = await createRecruiting(
      scenario,
      language,
    );
    const [yamada] = await addCandidates();
    const phone = await openList(openPhone, staff, texts);
    await getText(phone, '山田 花子').click();
    await capture(phone, 'candidate');

    await getField(phone, texts.candidates.note).fill(sample.note);
    await phone
      .getByRole('radio', { name: texts.candidates.stages.follow_up })
      .click();
    await capture(phone, 'candidate-note');

    await getButton(phone, texts.common.back).click();
    await capture(phone, 'candidate-unsaved');
    await getButton(phone, texts.common.keepEditing).click();

    await scenario.callApi(staff, `PATCH /candidates/${yamada.threadId}`, {
      note: sample.colleagueNote,
    });
    await getText(phone, sample.colleagueNote).scrollIntoViewIfNeeded();
    await capture(phone, 'candidate-note-conflict');

    await getButton(phone, texts.candidates.keepBothNotes).click();
    await setAirplaneMode(phone, true);
    await capture(phone, 'candidate-offline');

    await setAirplaneMode(phone, false);
    await scenario.callApi(yamada, 'DELETE /me');
    await expect(getText(phone, texts.candidates.deletedBody)).toBeVisible();
    await capture(phone, 'candidate-deleted');
  },
);

defineGallery(
  'candidate with long data',
  async ({ scenario, openPhone, capture, texts, language }) => {
    const { sample, staff, addCandidate } = await createRecruiting(
      scenario,
      language,
    );
    const phone = await openList(openPhone, staff, texts);
    await expect(getText(phone, texts.candidates.emptyTitle)).toBeVisible();
    await capture(phone, 'candidates-empty');

    const seeker = await addCandidate(
      {
        familyName: '勅使河原オリヴェイラ',
        givenName: 'アレクサンドラ',
        kana: 'テシガワラオリヴェイラ アレクサンドラ',
        prefecture: null,
        currentJob: sample.jobs.join(' / '),
        skills: Array.from({ length: 30 }, (_, index) => `ISO ${9001 + index}`),
        summary: sample.summary.repeat(20).slice(0, 800),
      },
      {
        interviewed: false,
        threadRow: { lastActivityAt: new Date(), unreadCount: 120 },
      },
    );
    await phone.reload();
    await openTab(phone, texts.tabs.candidates);
    await expect(getText(phone, '99+')).toHaveCount(2);
    await capture(phone, 'candidates-long');

    await phone.getByText(/勅使河原/).click();
    await capture(phone, 'candidate-long');

    await scenario.callApi(seeker, 'DELETE /me');
    await expect(getText(phone, texts.candidates.removedTitle)).toBeVisible();
    await capture(phone, 'candidate-removed');
  },
);

defineGallery(
  'company tabs without data',
  async ({ scenario, openPhone, capture, texts, language }) => {
    const { staff } = await createRecruiting(scenario, language);

    async function captureTabs(phone, state, locator) {
      await openTab(phone, texts.tabs.boothCode);
      await expect(locator).toBeVisible({ timeout: 15000 });
      await capture(phone, `booth-code-${state}`);
      await openTab(phone, texts.tabs.candidates);
      await expect(locator).toBeVisible({ timeout: 15000 });
      await capture(phone, `candidates-${state}`);
    }

    const phone = await openPhone(staff, {
      beforeLaunch: page => stallRequests(page, LIST_REQUESTS),
    });
    await captureTabs(phone, 'loading', phone.getByRole('progressbar'));

    await failRequests(phone, LIST_REQUESTS);
    await phone.reload();
    const getHeading = name => phone.getByRole('heading', { name });
    await captureTabs(phone, 'error', getHeading(texts.common.loadFailedTitle));

    await setAirplaneMode(phone, true);
    await captureTabs(
      phone,
      'offline-empty',
      getHeading(texts.common.offlineTitle),
    );
  },
);
