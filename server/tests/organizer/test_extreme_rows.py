"""No row that the database accepts from an organizer makes an endpoint fail."""

import pytest

from meguri.notices.models import NoticeKind
from meguri.notices.tasks import deliver_mails
from meguri.reservations.tasks import cancel_tickets_of_cancelled_fairs
from tests import factories
from tests.support.api import reserve_fair, scan_booth, scan_ticket, send_message
from tests.support.database import execute_sql

TEXT_COLUMNS = {
    "fairs": ["title", "venue_name", "venue_address", "consultation_note"],
    "seminars": ["title", "room"],
    "companies": ["name", "summary", "logo_url"],
    "positions": ["title", "location"],
    "exhibits": ["booth_no", "interview_code"],
    "users": ["display_name"],
}
TEXT_EXPRESSIONS = [
    "'{fair.title} {0} { %s <b>'",
    "E'\\t\\r\\n'",
    "repeat('𠮷9²', 20000)",
]
STATEMENTS = [
    *(
        ";".join(
            f"UPDATE {table} SET {column} = {expression}"
            for table, columns in TEXT_COLUMNS.items()
            for column in columns
        )
        for expression in TEXT_EXPRESSIONS
    ),
    "UPDATE fairs SET venue_address = '', consultation_note = '';"
    "UPDATE seminars SET room = ''; UPDATE positions SET location = '';"
    "UPDATE companies SET summary = '', logo_url = '', employees = 0",
    "UPDATE fairs SET date = '2000-01-01'",
    "UPDATE fairs SET date = '2099-12-31'",
    "UPDATE fairs SET date = '2099-12-31', status = 'open'",
    "UPDATE fairs SET open_at = '00:00', close_at = '23:59:59.999999'",
    "UPDATE seminars SET start_at = '00:00', end_at = '00:00:00.000001'",
    "UPDATE fairs SET exhibitors_publish_at = '2000-01-01 00:00+09'",
    "UPDATE fairs SET exhibitors_publish_at = '2099-12-31 00:00+09'",
    "UPDATE fairs SET status = 'cancelled'",
    "UPDATE fairs SET max_gift_cards = 0",
    "UPDATE fairs SET max_gift_cards = 2147483647",
    "UPDATE companies SET employees = 2147483647",
    "UPDATE positions SET salary_min = NULL, salary_max = 2147483647",
    "UPDATE positions SET salary_min = NULL, salary_max = NULL",
    "UPDATE exhibits SET code_rotated_at = '2099-12-31 00:00+09'",
    "UPDATE users SET created_at = '-infinity'",
    "UPDATE users SET removed_at = 'infinity' WHERE role <> 'seeker'",
    "UPDATE users SET role = 'fair_staff', company_id = NULL",
    "DELETE FROM exhibits; DELETE FROM seminars; DELETE FROM positions",
]


@pytest.fixture
def ids(seeker, fair, company, exhibit, ticket, fair_staff, company_staff, thread):
    """Fill every screen with data, and return the ids for the routes' arguments."""
    factories.SeminarFactory(fair=fair)
    factories.PositionFactory(company=company)
    factories.BookmarkFactory(user=seeker.user, company=company)
    scan_ticket(fair_staff, ticket)
    scan_booth(seeker, exhibit)
    send_message(company_staff, thread)
    execute_sql(
        "INSERT INTO notices (user_id, kind, deduplication_key, fair_id) "
        "SELECT :user_id, kind, kind, :fair_id FROM unnest(:kinds) AS kind",
        user_id=seeker.user.id,
        fair_id=fair.id,
        kinds=[kind.value for kind in NoticeKind],
    )
    return {"fair_id": fair.id, "company_id": company.id, "thread_id": thread.id}


def list_get_paths(app, ids):
    adapter = app.url_map.bind("localhost")
    return [
        adapter.build(rule.endpoint, {name: ids[name] for name in rule.arguments})
        for rule in app.url_map.iter_rules()
        if "GET" in rule.methods and rule.arguments <= ids.keys()
    ]


@pytest.mark.parametrize("statement", STATEMENTS)
def test_no_endpoint_fails(
    app, ids, seeker, fair_staff, company_staff, fair, exhibit, ticket, statement
):
    execute_sql(statement)

    responses = [
        scan_booth(seeker, exhibit, "/interviews/preview"),
        scan_booth(seeker, exhibit),
        seeker.post(f"/companies/{exhibit.company_id}/interest"),
        company_staff.post(f"/booth-codes/{exhibit.id}/replace"),
        scan_ticket(fair_staff, ticket),
        scan_ticket(fair_staff, ticket, "exit"),
        reserve_fair(seeker, fair),
        seeker.post(f"/reservations/{ticket.id}/cancel"),
        *(
            client.get(path, query_string={"fairId": fair.id})
            for client in (seeker, fair_staff, company_staff)
            for path in list_get_paths(app, ids)
        ),
    ]

    failures = [item.request.path for item in responses if item.status_code >= 500]
    assert failures == []


@pytest.mark.parametrize("expression", TEXT_EXPRESSIONS)
def test_notice_mail_is_delivered_for_any_title(app, mailbox, ticket, expression):
    execute_sql(f"UPDATE fairs SET title = {expression}, status = 'cancelled'")

    cancel_tickets_of_cancelled_fairs()
    deliver_mails()

    assert len(mailbox.messages) == 1
