-- The figures follow the same definitions as the fair staff's Today screen.
CREATE VIEW fair_attendance AS
SELECT
  fairs.id AS fair_id, fairs.date, fairs.title,
  count(*) FILTER (WHERE tickets.status <> 'cancelled' AND NOT walk_in) AS reserved,
  count(*) FILTER (WHERE tickets.status IN ('checked_in', 'exited')) AS arrived,
  count(*) FILTER (WHERE tickets.status IN ('checked_in', 'exited') AND walk_in) AS walk_ins,
  count(*) FILTER (WHERE tickets.status = 'checked_in') AS inside,
  count(*) FILTER (WHERE tickets.status = 'exited') AS exited,
  count(*) FILTER (WHERE tickets.status = 'reserved' AND NOT walk_in) AS not_arrived,
  count(*) FILTER (WHERE tickets.status = 'cancelled') AS cancelled
FROM fairs
LEFT JOIN reservations AS tickets ON tickets.fair_id = fairs.id
GROUP BY fairs.id;

-- The full join keeps booths with no interview, and interviews of a withdrawn exhibit.
CREATE VIEW company_interviews AS
SELECT
  fair_id, company_id, exhibits.booth_no, companies.name AS company,
  count(DISTINCT interviews.user_id) AS interviews,
  count(interviews.id) AS scans
FROM exhibits
FULL JOIN interviews USING (fair_id, company_id)
JOIN companies ON companies.id = company_id
GROUP BY fair_id, company_id, exhibits.booth_no, companies.name;

CREATE VIEW gift_cards_by_fair AS
SELECT
  fairs.id AS fair_id, fairs.date, fairs.title,
  coalesce(sum(cards_due), 0) AS cards_due,
  coalesce(sum(cards_given), 0) AS cards_given,
  coalesce(sum(cards_due - cards_given), 0) AS cards_pending,
  (
    SELECT coalesce(-sum(points), 0) FROM point_entries
    WHERE point_entries.fair_id = fairs.id AND reason = 'redeemed'
  ) AS points_redeemed
FROM fairs
LEFT JOIN reservations ON reservations.fair_id = fairs.id
GROUP BY fairs.id;

-- Cards are due at the desk that scanned the exit; any desk may hand them over.
CREATE VIEW gift_cards_by_staff AS
WITH movements AS (
  SELECT
    tickets.fair_id, gate_scans.staff_id, tickets.cards_due, 0 AS cards_given,
    tickets.cards_due - tickets.cards_given AS cards_pending
  FROM reservations AS tickets
  JOIN gate_scans ON gate_scans.id = tickets.exit_scan_id
  UNION ALL
  SELECT fair_id, handed_over_by, 0, cards_given, 0
  FROM reservations
  WHERE handed_over_by IS NOT NULL
)
SELECT
  fair_id, staff_id, users.email, users.display_name,
  sum(cards_due) AS cards_due,
  sum(cards_given) AS cards_given,
  sum(cards_pending) AS cards_pending
FROM movements
JOIN users ON users.id = staff_id
GROUP BY fair_id, staff_id, users.email, users.display_name;

CREATE VIEW open_reports AS
SELECT
  reports.id AS report_id, reports.created_at, reports.reason, reports.comment,
  reporters.role AS reporter_role, reporters.email AS reporter_email,
  companies.name AS company, seekers.email AS seeker_email, reports.thread_id
FROM thread_reports AS reports
JOIN users AS reporters ON reporters.id = reports.reporter_id
JOIN threads ON threads.id = reports.thread_id
JOIN companies ON companies.id = threads.company_id
JOIN users AS seekers ON seekers.id = threads.user_id
WHERE reports.resolved_at IS NULL;

-- Visitors who earned points at three booths within five minutes.
CREATE VIEW rapid_booth_scans AS
WITH awards AS (
  SELECT
    fair_id, user_id,
    scanned_at - lag(scanned_at, 2) OVER (
      PARTITION BY fair_id, user_id ORDER BY scanned_at
    ) AS three_booth_span
  FROM interviews
  WHERE points_added > 0
)
SELECT
  fair_id, user_id, users.email, family_name || ' ' || given_name AS name,
  count(*) AS booth_count,
  min(three_booth_span) AS fastest_three_booths
FROM awards
JOIN users ON users.id = user_id
LEFT JOIN profiles USING (user_id)
GROUP BY fair_id, user_id, users.email, family_name, given_name
HAVING min(three_booth_span) <= interval '5 minutes';

CREATE VIEW duplicate_accounts AS
SELECT
  min(family_name || ' ' || given_name) AS name, birth_year,
  count(*) AS account_count,
  array_agg(users.email ORDER BY users.email) AS emails,
  sum((
    SELECT coalesce(sum(cards_given), 0) FROM reservations WHERE user_id = users.id
  )) AS cards_given
FROM profiles
JOIN users ON users.id = profiles.user_id
GROUP BY fold_search_text(family_name || given_name), birth_year
HAVING count(*) > 1;
