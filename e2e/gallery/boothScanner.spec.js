import { hideCode, showCode } from '../support/camera';
import { DEFAULT_PROFILE } from '../support/createScenario';
import { setAirplaneMode } from '../support/device';
import {
  createFairWithExhibitors,
  getGalleryContent,
} from '../support/exhibitorGalleryData';
import { expect } from '../support/fixtures';
import defineGallery from '../support/gallery';
import { getButton, getText } from '../support/locators';
import { failRequests, stallRequests } from '../support/network';

const PREVIEW_PATTERN = '**/interviews/preview';

async function scanUntilText(phone, code, expectedText) {
  await showCode(phone, code);
  await expect(getText(phone, expectedText)).toBeVisible();
  await hideCode(phone);
}

defineGallery(
  'booth confirmation',
  async ({ scenario, language, texts, openPhone, capture }) => {
    const { profile, longProfile } = getGalleryContent(language);
    const { fair, companies } = await createFairWithExhibitors(
      scenario,
      language,
    );
    const codes = companies.map(({ exhibit }) => exhibit.interview_code);
    const visitor = await scenario.createVisitor(fair, profile);
    await scenario.recordInterview(visitor, companies[0]);
    const phone = await openPhone(visitor);
    await getButton(phone, texts.ticket.scanBooth).click();

    await scanUntilText(phone, codes[1], texts.profileShare.heading);
    await capture(phone, 'booth-scanner-confirm');
    await failRequests(phone, '**/interviews');
    await getButton(phone, texts.profileShare.send).click();
    await expect(getText(phone, texts.errors.internal_error)).toBeVisible();
    await capture(phone, 'booth-scanner-confirm-error');
    await getButton(phone, texts.common.cancel).click();

    await scanUntilText(phone, codes[0], texts.boothScanner.alreadyInterviewed);
    await capture(phone, 'booth-scanner-confirm-repeat');
    await getButton(phone, texts.common.cancel).click();

    await scenario.callApi(visitor, 'PUT /profile', {
      ...DEFAULT_PROFILE,
      ...longProfile,
    });
    await scanUntilText(phone, codes.at(-1), texts.profileShare.heading);
    await capture(phone, 'booth-scanner-confirm-long');
  },
);

defineGallery(
  'booth scanner',
  async ({ scenario, texts, openPhone, capture }) => {
    const fair = await scenario.createFair();
    const { exhibit } = await scenario.createExhibitor(fair);
    const phone = await openPhone(await scenario.createVisitor(fair));
    await getButton(phone, texts.ticket.scanBooth).click();
    await capture(phone, 'booth-scanner');

    await scenario.query(
      "UPDATE exhibits SET code_rotated_at = now() - interval '1 day'",
    );
    await scanUntilText(
      phone,
      exhibit.interview_code,
      texts.errors.code_expired,
    );
    await capture(phone, 'booth-scanner-refused');

    await failRequests(phone, PREVIEW_PATTERN);
    await scanUntilText(phone, 'another code', texts.errors.internal_error);
    await capture(phone, 'booth-scanner-error');

    await stallRequests(phone, PREVIEW_PATTERN);
    await getButton(phone, texts.common.retry).click();
    await capture(phone, 'booth-scanner-checking');

    await setAirplaneMode(phone, true);
    await expect(getText(phone, texts.boothScanner.offlineTitle)).toBeVisible();
    await capture(phone, 'booth-scanner-offline');
  },
);

defineGallery(
  'booth scanner without a camera',
  async ({ scenario, texts, openPhone, capture }) => {
    const visitor = await scenario.createVisitor(await scenario.createFair());
    const phone = await openPhone(visitor, { camera: false });
    await getButton(phone, texts.ticket.scanBooth).click();
    await expect(getButton(phone, texts.camera.openSettings)).toBeVisible();
    await capture(phone, 'booth-scanner-camera-denied');
  },
);
