import { randomUUID } from 'node:crypto';
import { getJapanDate } from '../../utils/japanTime';

const MILLISECONDS_PER_DAY = 24 * 60 * 60 * 1000;

export const DEFAULT_PROFILE = {
  familyName: '山田',
  givenName: '花子',
  kana: 'ヤマダ ハナコ',
  birthYear: 1996,
  prefecture: 'aichi',
  currentJob: '品質管理',
  yearsExperience: 6,
  desiredCategory: 'it_engineering',
  skills: ['Python', 'SQL', 'CAD'],
  summary: '製造ラインの日報を自動化しました。',
};

export function getDateInDays(dayCount) {
  return getJapanDate(Date.now() + dayCount * MILLISECONDS_PER_DAY);
}

export function createEmail() {
  return `user-${randomUUID().slice(0, 8)}@example.com`;
}

/** Builds test data: organizers' rows by SQL in snake_case, the rest by the API. */
export default function createScenario({ apiUrl, database }) {
  async function query(sql, values) {
    return (await database.query(sql, values)).rows;
  }

  async function insertRow(tableName, row) {
    const columns = Object.keys(row);
    const placeholders = columns.map((_, index) => `$${index + 1}`);
    const [inserted] = await query(
      `INSERT INTO ${tableName} (${columns}) VALUES (${placeholders}) RETURNING *`,
      Object.values(row),
    );
    return inserted;
  }

  /** Calls `'METHOD /path'` as `user`, and throws on a refusal. */
  async function callApi(user, route, body) {
    const [method, pathname] = route.split(' ');
    const response = await fetch(apiUrl + pathname, {
      method,
      headers: { Authorization: `Bearer ${user?.token}` },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${route} failed: ${text}`);
    return text && JSON.parse(text);
  }

  async function createUser(row) {
    const { email } = await insertRow('users', {
      email: createEmail(),
      language: 'en',
      ...row,
    });
    return { email, ...(await callApi(null, 'POST /dev/sign-in', { email })) };
  }

  /** `profile` overrides DEFAULT_PROFILE; null leaves the seeker without one. */
  async function createSeeker(profile = {}) {
    const seeker = await createUser();
    if (profile) {
      await callApi(seeker, 'PUT /profile', { ...DEFAULT_PROFILE, ...profile });
    }
    return seeker;
  }

  /** Open today by default. */
  const createFair = row =>
    insertRow('fairs', {
      series: 'general',
      title: 'Tokai Job-Change Fair',
      date: getDateInDays(0),
      open_at: '10:00',
      close_at: '17:00',
      status: row?.date ? 'scheduled' : 'open',
      venue_name: 'Meieki Hall',
      venue_address: 'Nakamura-ku, Nagoya',
      ...row,
    });

  /** Returns the company, with its `exhibit`. */
  async function createExhibitor(fair, { exhibit, ...row } = {}) {
    const company = await insertRow('companies', {
      name: 'Nagara Systems',
      industry: 'software',
      prefecture: 'gifu',
      employees: 420,
      summary: 'Production-control software for factories.',
      ...row,
    });
    const [{ count }] = await query('SELECT count(*) FROM exhibits');
    const exhibitRow = await insertRow('exhibits', {
      fair_id: fair.id,
      company_id: company.id,
      booth_no: `A-${Number(count) + 1}`,
      ...exhibit,
    });
    return { ...company, exhibit: exhibitRow };
  }

  /** A reservation made in advance, which the API refuses once the fair is open. */
  const createTicket = (seeker, fair, row) =>
    insertRow('reservations', {
      user_id: seeker.userId,
      fair_id: fair.id,
      ...row,
    });

  const createFairStaff = row => createUser({ role: 'fair_staff', ...row });

  async function scanAtGate(ticket, mode, staff) {
    return callApi(staff ?? (await createFairStaff()), 'POST /gate/scan', {
      token: ticket.ticket_token,
      mode,
    });
  }

  /** A seeker who has checked in with a reservation, with their `ticket`. */
  async function createVisitor(fair, profile) {
    const seeker = await createSeeker(profile);
    const ticket = await createTicket(seeker, fair);
    await scanAtGate(ticket, 'check_in');
    return { ...seeker, ticket };
  }

  /** Adds points carried over from a past fair. */
  async function grantPoints(seeker, points) {
    const pastFair = await createFair({
      title: 'Autumn Fair',
      date: getDateInDays(-90),
    });
    await insertRow('point_entries', {
      user_id: seeker.userId,
      fair_id: pastFair.id,
      reason: 'reserved_visit',
      points,
      created_at: getDateInDays(-90),
    });
  }

  return {
    query,
    insertRow,
    callApi,
    createFair,
    createExhibitor,
    createSeeker,
    createFairStaff,
    createCompanyStaff: (company, row) =>
      createUser({ role: 'company_staff', company_id: company.id, ...row }),
    createTicket,
    createVisitor,
    scanAtGate,
    grantPoints,
    recordInterview: (seeker, company) =>
      callApi(seeker, 'POST /interviews', {
        code: company.exhibit.interview_code,
      }),
    listMails: async email =>
      (await callApi(null, `GET /dev/mails?to=${email}`)).mails,
    listPushes: async user =>
      (await callApi(null, `GET /dev/pushes?userId=${user.userId}`)).pushes,
  };
}
