import captureLoadingStates from '../support/captureLoadingStates';
import { tapNotification } from '../support/chat';
import defineGallery from '../support/gallery';
import { getButton, openTab } from '../support/locators';

defineGallery("the fair staff's screens without data", async fixtures => {
  const { scenario, texts } = fixtures;
  await scenario.createFair();
  const user = await scenario.createFairStaff();
  const openTabNamed = key => phone => openTab(phone, texts.tabs[key]);
  const screens = [
    { name: 'gate', path: '/fairs', openScreen: openTabNamed('gate') },
    {
      name: 'visitors',
      path: '/gate/.*',
      openScreen: openTabNamed('visitors'),
    },
    { name: 'today', path: '/gate/.*', openScreen: openTabNamed('today') },
    {
      name: 'recent-scans',
      path: '/gate/.*',
      openScreen: phone => getButton(phone, texts.recentScans.title).click(),
    },
  ];

  for (const screen of screens) {
    await captureLoadingStates(fixtures, { user, ...screen });
  }
});

defineGallery("a seeker's tickets without data", async fixtures => {
  const { scenario, texts } = fixtures;
  const fair = await scenario.createFair();
  const user = await scenario.createSeeker();
  const openFromNotice = kind => async phone => {
    await openTab(phone, texts.tabs.fairs);
    await tapNotification(phone, { kind, fairId: fair.id });
  };
  const screens = [
    { name: 'ticket', openScreen: openFromNotice('reminder') },
    { name: 'fair-detail', openScreen: openFromNotice('fair_date_changed') },
    {
      name: 'reservations',
      async openScreen(phone) {
        await openTab(phone, texts.tabs.myPage);
        await phone
          .getByRole('button', { name: texts.myPage.reservations })
          .click();
      },
    },
  ];

  for (const screen of screens) {
    await captureLoadingStates(fixtures, {
      user,
      path: '/(fairs|reservations).*',
      ...screen,
    });
  }
});
