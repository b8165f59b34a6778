import { randomUUID } from 'node:crypto';
import { getJapanDate } from '../../utils/japanTime';

export const buildProfile = overrides => ({
  familyName: '山田',
  givenName: '花子',
  kana: 'ヤマダ ハナコ',
  birthYear: 1996,
  prefecture: 'aichi',
  currentJob: 'Quality control',
  yearsExperience: 6,
  desiredCategory: 'it_engineering',
  skills: ['Python', 'SQL'],
  summary: '',
  ...overrides,
});

export const buildCompany = overrides => ({
  id: randomUUID(),
  name: 'Nagara Systems',
  industry: 'software',
  prefecture: 'gifu',
  logoUrl: null,
  employees: 420,
  summary: 'Production-control software',
  positions: [],
  ...overrides,
});

export const buildAccount = ({ role = 'seeker', ...overrides } = {}) => ({
  id: randomUUID(),
  email: `${role}@example.com`,
  role,
  language: 'en',
  displayName: null,
  notifyMessages: true,
  notifyReminders: true,
  notifyExhibitors: true,
  profile: role === 'seeker' ? buildProfile() : null,
  company: role === 'company_staff' ? buildCompany() : null,
  ...overrides,
});

/** Open today by default. */
export const buildFair = overrides => ({
  id: randomUUID(),
  series: 'general',
  title: 'Tokai Job-Change Fair',
  date: getJapanDate(),
  openAt: '00:00',
  closeAt: '23:59',
  venueName: 'Meieki Hall',
  venueAddress: 'Nakamura-ku, Nagoya',
  status: 'open',
  exhibitorsPublishAt: '2020-01-01T00:00:00+09:00',
  exhibitorsPublished: true,
  maxGiftCards: null,
  consultationNote: null,
  seminars: [],
  ...overrides,
});

export const buildReservation = ({
  fair = buildFair(),
  ...overrides
} = {}) => ({
  id: randomUUID(),
  fairId: fair.id,
  fair,
  status: 'reserved',
  ticketToken: randomUUID(),
  ticketNumber: '482913',
  walkIn: false,
  createdAt: new Date().toISOString(),
  checkedInAt: null,
  exitedAt: null,
  cardsDue: 0,
  cardsGiven: 0,
  ...overrides,
});

export const buildPoints = overrides => ({
  balance: 0,
  cardsDue: 0,
  maxGiftCards: null,
  entries: [],
  nextCursor: null,
  ...overrides,
});

/** The fields that a thread has both alone and inside a candidate. */
export const buildThreadState = overrides => ({
  openedBy: 'interest',
  lastActivityAt: new Date().toISOString(),
  lastMessage: null,
  lastSequence: 0,
  unreadCount: 0,
  peerReadSequence: 0,
  blocked: false,
  closed: false,
  ...overrides,
});
