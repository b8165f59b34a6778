import { signInByMail } from '../support/account';
import { hideCode, showElement } from '../support/camera';
import { createEmail, getDateInDays } from '../support/createScenario';
import { expect, test } from '../support/fixtures';
import { getMode } from '../support/gateDesk';
import { getButton, getText } from '../support/locators';
import { saveProfile } from '../support/profile';
import { expectTicketStatus, getTicketCode, sendProfileAtBooth } from './steps';

test('a new seeker reserves, checks in, scans two booths and is handed one card', async ({
  scenario,
  openPhone,
}) => {
  test.slow();
  const fair = await scenario.createFair({ date: getDateInDays(1) });
  const companies = [
    await scenario.createExhibitor(fair),
    await scenario.createExhibitor(fair, { name: 'Owari Energy' }),
  ];
  const phone = await openPhone();
  await signInByMail(phone, scenario, createEmail());
  await saveProfile(phone);
  await getText(phone, fair.title).click();
  await getButton(phone, 'Reserve').click();
  await getButton(phone, 'Confirm reservation').click();
  await expectTicketStatus(phone, 'Reserved');

  await scenario.query("UPDATE fairs SET date = $1, status = 'open'", [
    getDateInDays(0),
  ]);
  await phone.reload();
  await getButton(phone, 'My ticket').click();
  const desk = await openPhone(await scenario.createFairStaff());
  await showElement(desk, getTicketCode(phone));
  await expectTicketStatus(phone, 'Checked in');
  await hideCode(desk);

  await getButton(phone, 'Scan booth').click();
  for (const company of companies) {
    const booth = await openPhone(await scenario.createCompanyStaff(company));
    await sendProfileAtBooth(phone, booth);
    await getButton(phone, 'Back').click();
  }
  await getButton(phone, 'Close').click();

  await getMode(desk, 'Exit').click();
  await showElement(desk, getTicketCode(phone));
  await expect(desk.getByLabel('Hand over 1 gift card')).toBeVisible();
  await getButton(desk, 'Handed over').click();

  await expect(getText(phone, '1 gift card received')).toBeVisible();
});
