import { showCode } from './camera';

export const getMode = (page, name) =>
  page.getByRole('radio', { name, exact: true });

export const getSheet = page => page.getByRole('dialog');

export const showTicket = (page, ticket) => showCode(page, ticket.ticket_token);

export const getRow = (page, name) => page.getByRole('button', { name });

/** A checked-in visitor whose balance is `points`, the 300 for the visit included. */
export async function createVisitorWithPoints(scenario, fair, points, profile) {
  const visitor = await scenario.createVisitor(fair, profile);
  await scenario.grantPoints(visitor, points - 300);
  return visitor;
}

export async function readTicket(scenario, { id }) {
  const sql = 'SELECT * FROM reservations WHERE id = $1';
  return (await scenario.query(sql, [id]))[0];
}
