import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { MAX_NOTE_LENGTH } from '../utils/candidateNotes';
import { buildCandidate, openCandidateList } from './support/companyStaff';
import { buildRefusal, createDeferredReply } from './support/createFakeServer';
import { emitServerEvent, pressButton, pressControl } from './support/steps';

const candidate = buildCandidate({ note: 'Knows PLCs' });
const { threadId } = candidate;
const GET_ROUTE = `GET /candidates/${threadId}`;
const PATCH_ROUTE = `PATCH /candidates/${threadId}`;

async function openDetail(replies, listedCandidate = candidate) {
  const app = await openCandidateList([listedCandidate], {
    [PATCH_ROUTE]: ({ body }) => ({ ...candidate, ...body }),
    ...replies,
  });
  await pressButton(/山田 花子/);
  await screen.findByText('Shared profile');
  return app;
}

const getNoteField = () => screen.getByLabelText('Private note');
const typeNote = text => fireEvent.changeText(getNoteField(), text);

async function saveNote(text) {
  typeNote(text);
  await pressButton('Save note');
}

test('the profile says where and when it was shared, in Japan time', async () => {
  await openDetail();

  expect(
    screen.getByText(/Tokai Job-Change Fair · Jan 16.* 10:41/),
  ).toBeOnTheScreen();
});

test('choosing a stage saves only the stage', async () => {
  const { server } = await openDetail();

  await pressControl('radio', 'Selection');

  expect(server.listRequests(PATCH_ROUTE)[0].body).toEqual({
    stage: 'selection',
  });
});

test('a stage that failed to save is not shown as chosen', async () => {
  await openDetail({ [PATCH_ROUTE]: buildRefusal('database_unavailable') });

  await pressControl('radio', 'Selection');

  await screen.findByText(/service is busy/);
  expect(screen.getByRole('radio', { name: 'New' })).toBeChecked();
});

test('a note is sent with the note that it replaces', async () => {
  const { server } = await openDetail();

  await saveNote('Call on Monday');

  await screen.findByText('Note saved');
  expect(server.listRequests(PATCH_ROUTE)[0].body).toEqual({
    note: 'Call on Monday',
    previousNote: 'Knows PLCs',
  });
});

test('a note that failed to save stays in the field', async () => {
  await openDetail({ [PATCH_ROUTE]: buildRefusal('database_unavailable') });

  await saveNote('Call on Monday');

  await screen.findByText(/service is busy/);
  expect(getNoteField()).toHaveDisplayValue('Call on Monday');
});

test('text typed during a save stays unsaved in the field', async () => {
  const save = createDeferredReply();
  await openDetail({ [PATCH_ROUTE]: save.promise });
  await saveNote('Call on Monday');

  typeNote('Call on Tuesday');
  await save.sendReply({ ...candidate, note: 'Call on Monday' });

  await screen.findByText('Note saved');
  expect(getNoteField()).toHaveDisplayValue('Call on Tuesday');
  const saveButton = screen.getByRole('button', { name: 'Save note' });
  await waitFor(() => expect(saveButton).toBeEnabled());
});

test('a note over the limit cannot be saved', async () => {
  await openDetail();

  typeNote('あ'.repeat(MAX_NOTE_LENGTH + 1));

  expect(screen.getByRole('button', { name: 'Save note' })).toBeDisabled();
});

test('after note_changed, both texts can be kept', async () => {
  await openDetail({
    [PATCH_ROUTE]: buildRefusal('note_changed'),
    [GET_ROUTE]: { ...candidate, note: 'Lives in Gifu' },
  });
  await saveNote('Call on Monday');
  await screen.findByText('Lives in Gifu');

  await pressButton('Keep both notes');

  expect(getNoteField()).toHaveDisplayValue('Lives in Gifu\nCall on Monday');
});

test("an unedited note follows a colleague's edit", async () => {
  const { socket } = await openDetail({
    [GET_ROUTE]: { ...candidate, note: 'Lives in Gifu' },
  });

  await emitServerEvent(socket, 'candidate:update', { threadId });

  expect(await screen.findByDisplayValue('Lives in Gifu')).toBeOnTheScreen();
});

test('leaving with an unsaved note asks first', async () => {
  await openDetail();
  typeNote('Call on Monday');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('a deleted seeker has a profile but no note or chat', async () => {
  await openDetail({}, buildCandidate({ thread: { closed: true } }));

  expect(screen.getByText(/deleted their account/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Private note')).toBeNull();
  expect(screen.queryByRole('button', { name: 'Open chat' })).toBeNull();
});

test('a profile erased while it is open disappears', async () => {
  const { socket } = await openDetail();

  await emitServerEvent(socket, 'candidate:update', { threadId });

  expect(
    await screen.findByText('Profile no longer available'),
  ).toBeOnTheScreen();
  expect(screen.queryByText('山田 花子')).toBeNull();
});
