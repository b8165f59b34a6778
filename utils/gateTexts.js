import i18next from 'i18next';
import {
  formatDate,
  formatError,
  formatTicketNumber,
  formatTime,
  joinDetails,
} from './formatting';
import { countPendingCards } from './gateRules';

// Refusals whose shared text is written for seekers or for the handover.
const STAFF_TITLE_KEYS = {
  not_checked_in: 'gate.refusals.notCheckedIn',
  scan_undone: 'gate.refusals.undone',
};

export function formatVisitorName({ name }) {
  return name ?? i18next.t('gate.deletedAccount');
}

/** Uses no-break spaces, so that the number is never split across lines. */
export function formatTicketLabel({ ticketNumber }) {
  return i18next
    .t('gate.ticketNumber', { ticketNumber: formatTicketNumber(ticketNumber) })
    .replace(/ /g, '\u00A0');
}

export function formatStaffFairTitle({ title, status }) {
  return status === 'cancelled'
    ? i18next.t('staffFair.cancelledTitle', { title })
    : title;
}

export function formatRefusal(code) {
  const titleKey = STAFF_TITLE_KEYS[code];
  return titleKey ? i18next.t(titleKey) : formatError({ code });
}

export function formatExitTime({ exitedAt }) {
  return i18next.t('gate.exitedAt', { time: formatTime(exitedAt) });
}

function formatCheckInTime({ checkedInAt }) {
  return i18next.t('gate.checkedInAt', { time: formatTime(checkedInAt) });
}

/** What became of an exited visitor's cards. */
export function formatCardStatus(visitor) {
  const { t } = i18next;
  if (visitor.handedOverAt) {
    return t('handover.handedOverBy', {
      count: visitor.cardsGiven,
      staffName: visitor.handedOverBy,
      time: formatTime(visitor.handedOverAt),
    });
  }
  const count = countPendingCards(visitor);
  return count > 0 ? t('handover.pending', { count }) : t('handover.noCards');
}

function formatRefusalDetail({ refusalCode, visitor }) {
  const { t } = i18next;
  switch (refusalCode) {
    case 'invalid_ticket':
      return t('gate.refusals.invalidTicketDetail');
    case 'ticket_cancelled':
      return t('gate.refusals.cancelledDetail');
    case 'not_checked_in':
      return t('gate.refusals.notCheckedInDetail');
    case 'scan_undone':
      return t('gate.refusals.undoneDetail');
    case 'wrong_date':
    case 'wrong_fair':
      return joinDetails(
        visitor.fairTitle,
        formatDate(visitor.fairDate, 'weekdayMonthDay'),
      );
    // A replayed refusal carries the ticket's current state, which can differ.
    case 'already_checked_in':
      return visitor.checkedInAt && formatCheckInTime(visitor);
    case 'already_exited':
      return (
        visitor.exitedAt &&
        joinDetails(formatExitTime(visitor), formatCardStatus(visitor))
      );
    default:
      return null;
  }
}

const REPEAT_CODES = ['already_checked_in', 'already_exited'];

/** Returns a ScanAttempt's `title`, `detail` and `outcome`. */
export function describeAttempt(attempt) {
  const { t } = i18next;
  const { status, request, refusalCode, visitor } = attempt;
  if (status === 'pending') {
    return { outcome: 'pending', title: t('gate.checking') };
  }
  if (status === 'unconfirmed') {
    return {
      outcome: 'warning',
      title: t('gate.unconfirmed'),
      detail: t('gate.unconfirmedDetail'),
    };
  }
  if (status === 'refused') {
    return {
      outcome: REPEAT_CODES.includes(refusalCode) ? 'warning' : 'error',
      title: formatRefusal(refusalCode),
      detail: formatRefusalDetail(attempt),
    };
  }
  if (request.mode === 'exit') {
    return {
      outcome: 'success',
      title: t('gate.accepted.exit'),
      detail: formatCardStatus(visitor),
    };
  }
  return {
    outcome: 'success',
    title: t('gate.accepted.check_in'),
    detail: t(visitor.walkIn ? 'gate.walkIn' : 'gate.withReservation'),
  };
}
