import { screen } from '@testing-library/react-native';
import { buildRefusal, TIMEOUT } from './support/createFakeServer';
import { buildAccount } from './support/factories';
import renderApp from './support/renderApp';
import { openTab, pressButton, pressControl, typeText } from './support/steps';

const echoBody = ({ body }) => body;

function renderSetup(saveReply = echoBody) {
  return renderApp({
    account: buildAccount({ profile: null }),
    replies: { 'PUT /profile': saveReply },
  });
}

async function renderEditor(saveReply = echoBody) {
  const app = await renderApp({ replies: { 'PUT /profile': saveReply } });
  await openTab('My page');
  await pressButton('Edit profile');
  return app;
}

async function fillRequiredFields() {
  await typeText('Family name', '山田');
  await typeText('Given name', '太郎');
  await typeText('Kana', 'やまだ たろう');
  await typeText('Birth year', '１９９０');
  await pressButton('Desired job: Choose');
  await pressControl('radio', 'Sales');
}

const findFairsTab = () =>
  screen.findByRole('tab', { name: 'Fairs', selected: true });

describe('setup', () => {
  test('saving the required fields leads to Fairs', async () => {
    await renderSetup();

    await fillRequiredFields();
    await pressButton('Save');

    expect(await findFairsTab()).toBeOnTheScreen();
  });

  test('a missing kana shows its error, and nothing is sent', async () => {
    const { server } = await renderSetup();
    await fillRequiredFields();

    await typeText('Kana', '\u3000');
    await pressButton('Save');

    expect(await screen.findByText('Kana is required')).toBeOnTheScreen();
    expect(server.listRequests('PUT /profile')).toEqual([]);
  });

  test('kana is neither rewritten nor refused while it is typed', async () => {
    await renderSetup();

    await typeText('Kana', 'やまｄ');

    expect(screen.getByLabelText('Kana')).toHaveDisplayValue('やまｄ');
    expect(screen.queryByText('Use katakana or hiragana')).toBeNull();
  });

  test('a birth year shows its era', async () => {
    await renderSetup();

    await typeText('Birth year', '１９９６');

    expect(screen.getByText('Heisei 8')).toBeOnTheScreen();
  });

  test('postponing an empty form leads to Fairs', async () => {
    await renderSetup();

    await pressButton('Later');

    expect(await findFairsTab()).toBeOnTheScreen();
  });

  test('postponing asks before it discards typed text', async () => {
    await renderSetup();
    await typeText('Family name', '山田');

    await pressButton('Later');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Family name')).toHaveDisplayValue('山田');
  });
});

describe('editing', () => {
  test('saving returns to My page, which shows the change', async () => {
    await renderEditor();

    await typeText('Family name', '鈴木');
    await pressButton('Save');

    expect(await screen.findByText('鈴木 花子')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Family name')).toBeNull();
  });

  test('going back with changes asks first', async () => {
    await renderEditor();
    await typeText('Family name', '鈴木');

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('a skill that is typed but not added is saved', async () => {
    const { server } = await renderEditor();

    await typeText('Skills', 'CAD、簿記');
    await pressButton('Save');

    await screen.findByText('Profile saved');
    expect(server.listRequests('PUT /profile')[0].body.skills).toEqual([
      'Python',
      'SQL',
      'CAD',
      '簿記',
    ]);
  });

  test('Add turns the typed skills into chips', async () => {
    await renderEditor();

    await typeText('Skills', 'CAD, Git');
    await pressButton('Add');

    expect(screen.getByLabelText('Remove Git')).toBeOnTheScreen();
    expect(screen.getByLabelText('Skills')).toHaveDisplayValue('');
  });

  test('pressing a chip removes its skill', async () => {
    await renderEditor();

    await pressButton('Remove SQL');

    expect(screen.queryByText('SQL')).toBeNull();
  });

  test('a summary over the limit is kept, with the count and the limit', async () => {
    await renderEditor();

    await typeText('Summary', '😀'.repeat(801));

    expect(screen.getByText('801 / 800')).toBeOnTheScreen();
    expect(screen.getByText('Use 800 characters or fewer')).toBeOnTheScreen();
  });

  test("the server's field error shows as that field's error", async () => {
    await renderEditor(
      buildRefusal('validation_failed', {
        fields: { currentJob: 'invalid_character' },
      }),
    );

    await pressButton('Save');

    await screen.findByText("Remove the character that can't be saved");
    expect(screen.getByLabelText('Current job')).toHaveProp(
      'aria-invalid',
      true,
    );
  });

  test('a timeout keeps the typed text', async () => {
    await renderEditor(TIMEOUT);
    await typeText('Family name', '鈴木');

    await pressButton('Save');

    await screen.findByText(/taking too long/);
    expect(screen.getByLabelText('Family name')).toHaveDisplayValue('鈴木');
  });
});
