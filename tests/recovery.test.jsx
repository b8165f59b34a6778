import { fireEvent, screen } from '@testing-library/react-native';
import { buildFair, buildReservation } from './support/factories';
import renderApp from './support/renderApp';

const fair = buildFair();

/** Launches with a fair that the list cannot render. */
async function renderBrokenApp() {
  // React logs the error that the boundary catches.
  console.error.mockImplementation(() => {});
  const app = await renderApp({
    replies: {
      'GET /fairs': { fairs: [null] },
      'GET /reservations': { reservations: [buildReservation({ fair })] },
    },
  });
  await screen.findByText('This screen could not be shown');
  console.error.mockClear();
  return app;
}

test('a render error still leads to the ticket', async () => {
  await renderBrokenApp();

  fireEvent.press(await screen.findByRole('button', { name: 'My ticket' }));

  expect(screen.getByLabelText('Ticket QR code')).toBeOnTheScreen();
});

test('trying again opens the app with fresh data', async () => {
  const { server } = await renderBrokenApp();
  server.replies['GET /fairs'] = { fairs: [fair] };

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByText(fair.title)).toBeOnTheScreen();
});
