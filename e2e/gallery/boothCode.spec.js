import createRecruiting from '../support/createRecruiting';
import { getDateInDays } from '../support/createScenario';
import { setAirplaneMode } from '../support/device';
import { expect } from '../support/fixtures';
import defineGallery from '../support/gallery';
import { getButton, getText } from '../support/locators';

const MILLISECONDS_PER_DAY = 24 * 60 * 60 * 1000;

const waitForCode = (phone, texts) =>
  expect(
    phone.getByRole('img', { name: texts.boothCode.qrLabel }),
  ).toBeVisible();

defineGallery(
  'booth code',
  async ({ scenario, openPhone, capture, texts, language }) => {
    const { fair, company, staff, addCandidates } = await createRecruiting(
      scenario,
      language,
    );
    await addCandidates();
    const visitor = await scenario.createVisitor(fair, {
      familyName: '水野',
      givenName: '彩',
    });
    const phone = await openPhone(staff);
    await waitForCode(phone, texts);

    await scenario.recordInterview(visitor, company);
    await expect(phone.getByText(/水野/)).toBeVisible();
    await capture(phone, 'booth-code');

    await getButton(phone, texts.boothCode.replace).click();
    await capture(phone, 'booth-code-replace');
    await getButton(phone, texts.common.cancel).click();

    await setAirplaneMode(phone, true);
    await expect(phone.getByText(/水野/)).toBeHidden({ timeout: 15000 });
    await capture(phone, 'booth-code-offline');

    await phone.clock.setSystemTime(Date.now() + MILLISECONDS_PER_DAY);
    await phone.reload();
    await expect(getText(phone, texts.boothCode.expiredOffline)).toBeVisible();
    await capture(phone, 'booth-code-expired');
  },
);

defineGallery(
  'booth code by fair',
  async ({ scenario, openPhone, capture, texts, language }) => {
    const { sample, company, staff } = await createRecruiting(
      scenario,
      language,
    );
    const otherFair = await scenario.createFair({
      title: sample.otherFair,
      series: 'engineer',
      venue_name: sample.venue,
    });
    await scenario.insertRow('exhibits', {
      fair_id: otherFair.id,
      company_id: company.id,
      booth_no: 'E-102',
    });
    await scenario.query('UPDATE companies SET name = $1', [
      sample.longCompany,
    ]);
    const phone = await openPhone(staff);
    await expect(getText(phone, texts.boothCode.chooseFairTitle)).toBeVisible();
    await capture(phone, 'booth-code-choice');

    await getText(phone, sample.otherFair).click();
    await waitForCode(phone, texts);
    await capture(phone, 'booth-code-long');

    await scenario.query("UPDATE fairs SET date = $1, status = 'scheduled'", [
      getDateInDays(6),
    ]);
    const laterPhone = await openPhone(staff);
    await expect(
      getText(laterPhone, texts.boothCode.noFairTitle),
    ).toBeVisible();
    await capture(laterPhone, 'booth-code-no-fair');
  },
);
