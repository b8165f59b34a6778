import pytest
from sqlalchemy import event

from meguri.database import db
from meguri.reservations.tasks import announce_published_exhibitors
from tests import factories
from tests.support.api import (
    hand_over_cards,
    run_task,
    scan_booth,
    scan_ticket,
    send_message,
)

LIST_PATHS_BY_ROLE = {
    "seeker": [
        "/fairs",
        "/fairs/{fair_id}",
        "/fairs/{fair_id}/exhibits",
        "/companies/{company_id}",
        "/bookmarks",
        "/reservations",
        "/interviews",
        "/points",
        "/threads",
        "/threads/unread",
        "/threads/{thread_id}/messages",
        "/threads/{thread_id}/shares",
        "/notices",
    ],
    "company_staff": ["/booth-codes", "/candidates", "/threads", "/notices"],
    "fair_staff": [
        "/gate/scans",
        "/gate/visitors",
        "/gate/pending-handovers",
        "/gate/summary",
    ],
}


@pytest.fixture
def count_queries(app):
    statements = []
    with app.app_context():
        engine = db.engine

    def record_statement(_connection, _cursor, statement, *_):
        statements.append(statement)

    def count_request_queries(client, path, fair_id):
        statements.clear()
        assert client.get(path, query_string={"fairId": fair_id}).status_code == 200
        return len(statements)

    event.listen(engine, "before_cursor_execute", record_statement)
    yield count_request_queries
    event.remove(engine, "before_cursor_execute", record_statement)


@pytest.fixture
def add_rows(app, sign_in, seeker, fair_staff, fair, company, exhibit, thread):
    """Return a function that lengthens every list, with distinct related rows."""

    def add_seeker_rows():
        other_exhibit = factories.ExhibitFactory(fair=fair)
        other_fair = factories.ExhibitFactory(company=company).fair
        factories.PositionFactory(company=other_exhibit.company)
        factories.PositionFactory(company=company)
        factories.SeminarFactory(fair=fair)
        factories.BookmarkFactory(user=seeker.user, company=other_exhibit.company)
        factories.ReservationFactory(user=seeker.user, fair=other_fair)
        run_task(app, announce_published_exhibitors)
        scan_booth(seeker, other_exhibit)
        scan_booth(seeker, exhibit)
        send_message(sign_in(factories.CompanyStaffFactory(company=company)), thread)

    def add_exited_visitor():
        visitor = sign_in(factories.SeekerFactory())
        send_message(
            visitor, factories.ThreadFactory(user=visitor.user, company=company)
        )
        factories.PointEntryFactory(user=visitor.user, points=500)
        ticket = factories.CheckedInReservationFactory(user=visitor.user, fair=fair)
        scan_booth(visitor, exhibit)
        return scan_ticket(fair_staff, ticket, "exit").json

    def add_all_rows():
        add_seeker_rows()
        add_exited_visitor()
        hand_over_cards(sign_in(factories.FairStaffFactory()), add_exited_visitor())

    return add_all_rows


@pytest.mark.parametrize("role", LIST_PATHS_BY_ROLE)
def test_query_counts_do_not_grow_with_rows(
    request, route_ids, add_rows, count_queries, role
):
    client = request.getfixturevalue(role)

    def count_queries_by_path():
        return {
            path: count_queries(client, path.format(**route_ids), route_ids["fair_id"])
            for path in LIST_PATHS_BY_ROLE[role]
        }

    add_rows()
    initial_counts = count_queries_by_path()
    add_rows()
    add_rows()
    assert count_queries_by_path() == initial_counts
