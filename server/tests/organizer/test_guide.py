from datetime import date

import pytest

from meguri.chat.models import ThreadReport
from meguri.vocabularies import Industry, Prefecture
from tests import factories
from tests.support.api import (
    assert_error,
    get_json,
    reserve_fair,
    scan_booth,
    scan_ticket,
    send_message,
)
from tests.support.clock import freeze_at
from tests.support.database import count_rows, select_values, session

ADD_FAIR = ("Add a fair", "Select a fair")
ADD_COMPANY = ("Add a company", "Select a company")


@pytest.fixture
def report(seeker, thread):
    report = ThreadReport(
        thread_id=thread.id, reporter_id=seeker.user.id, reason="spam", comment="勧誘"
    )
    session.add(report)
    session.commit()
    return report


def get_exhibits(client, fair):
    return get_json(client, f"/fairs/{fair.id}/exhibits")


def test_every_block_runs_in_the_printed_order(
    run_psql, sql_by_heading, sample_sheet, tmp_path
):
    sheet = sample_sheet.decode("utf-8-sig").encode("cp932")
    (tmp_path / "exhibitors.csv").write_bytes(sheet)

    assert run_psql("".join(sql_by_heading.values())).stderr == ""


def test_added_fair_is_listed_with_its_seminars(run_guide, clock, sign_in):
    freeze_at(clock, "2027-03-01T12:00+09:00")
    seeker = sign_in(factories.SeekerFactory())

    run_guide(*ADD_FAIR, "Add seminars")

    [fair] = get_json(seeker, "/fairs")["fairs"]
    assert (fair["date"], fair["status"]) == ("2027-03-06", "scheduled")
    assert [seminar["startAt"] for seminar in fair["seminars"]] == ["12:00", "14:00"]


def test_added_exhibitor_is_listed_with_its_positions(run_guide, seeker, fair):
    run_guide(*ADD_COMPANY, "Add positions", "Add an exhibit", fair_id=fair.id)

    [exhibit] = get_exhibits(seeker, fair)["exhibits"]

    assert (exhibit["boothNo"], len(exhibit["company"]["positions"])) == ("A-15", 2)


def test_selecting_an_unknown_fair_deselects_the_previous_one(
    run_psql, sql_by_heading, fair
):
    script = sql_by_heading["Select a fair"] + sql_by_heading["Cancel a fair"]

    run_psql(script, fair_id=fair.id)

    assert select_values("SELECT status FROM fairs") == ["scheduled"]


@pytest.mark.real_clock
def test_publishing_reveals_exhibitors(run_guide, seeker):
    fair = factories.ExhibitFactory(fair__days_ahead=20).fair

    run_guide("Publish exhibitors now", fair_id=fair.id)

    assert len(get_exhibits(seeker, fair)["exhibits"]) == 1


def test_scheduled_publication_is_in_japan_time(run_guide, seeker, fair):
    run_guide("Schedule publication", fair_id=fair.id)

    assert select_values(
        "SELECT exhibitors_publish_at = '2027-02-15 01:00Z' FROM fairs"
    ) == [True]


def test_gift_card_limit_applies_at_the_exit(
    run_guide, seeker, fair, fair_staff, checked_in_ticket
):
    factories.PointEntryFactory(user=seeker.user, points=1150)
    run_guide("Limit gift cards", fair_id=fair.id)

    scan = scan_ticket(fair_staff, checked_in_ticket, "exit").json

    assert (scan["cardsDue"], scan["balance"]) == (1, 650)


def test_moving_changes_only_the_selected_fair(run_guide, fair):
    run_guide(*ADD_FAIR, "Move a fair")

    dates = select_values("SELECT date FROM fairs ORDER BY date")

    assert dates == [date(2027, 3, 13), fair.date]


def test_closed_fair_issues_no_walk_in_ticket(run_guide, seeker, fair):
    run_guide("Close a fair early", fair_id=fair.id)

    assert_error(reserve_fair(seeker, fair, walkIn=True), "fair_not_reservable")


def test_cancelled_fair_is_refused_at_the_gate(run_guide, fair, fair_staff, ticket):
    run_guide("Cancel a fair", fair_id=fair.id)

    assert scan_ticket(fair_staff, ticket).json["code"] == "ticket_cancelled"


def test_withdrawn_exhibit_has_no_valid_code(
    run_guide, seeker, exhibit, checked_in_ticket
):
    run_guide(
        "Withdraw an exhibit", fair_id=exhibit.fair_id, company_id=exhibit.company_id
    )

    assert scan_booth(seeker, exhibit).json["code"] == "invalid_code"


def test_added_staff_have_their_roles(run_guide):
    run_guide(*ADD_COMPANY, "Add company staff", "Add fair staff")

    roles = select_values("SELECT role FROM users ORDER BY email")

    assert roles == ["fair_staff", "company_staff"]


@pytest.mark.parametrize(
    ("factory", "expected_role", "expected_session_count"),
    [
        (factories.UserFactory, "company_staff", 0),
        (factories.SeekerFactory, "seeker", 1),
    ],
)
def test_only_a_sign_up_without_a_profile_is_converted(
    run_guide, sign_in, company, factory, expected_role, expected_session_count
):
    sign_in(factory(email="hr@example.com"))

    run_guide("Convert an early sign-up", company_id=company.id)

    assert select_values("SELECT role FROM users") == [expected_role]
    assert count_rows("sessions") == expected_session_count


def test_removed_staff_are_refused_at_once(run_guide, sign_in):
    staff = sign_in(factories.FairStaffFactory(email="Gate@example.com"))

    run_guide("Remove a staff member")

    assert_error(staff.get("/me"), "unauthenticated", 401)


def test_restored_staff_can_use_only_a_new_session(run_guide, sign_in):
    old_device = sign_in(factories.FairStaffFactory(email="gate@example.com"))

    run_guide("Remove a staff member", "Restore a staff member")

    assert old_device.get("/me").status_code == 401
    assert sign_in(old_device.user).get("/me").status_code == 200


def test_open_report_names_both_sides(run_guide, seeker, company, report):
    [row] = run_guide("List open reports")

    assert row.endswith(f"|spam|勧誘|seeker|{company.name}|{seeker.user.email}")


def test_reported_chat_is_readable(run_guide, company_staff, thread, report):
    send_message(company_staff, thread, "副業に興味は？")

    [row] = run_guide("Read a reported chat", report_id=report.id)

    assert row.endswith(f"|company|{company_staff.user.email}|副業に興味は？")


def test_resolved_report_is_no_longer_open(run_guide, report):
    assert run_guide("Resolve a report", "List open reports", report_id=report.id) == []


def test_list_values_match_the_vocabularies(run_guide):
    rows = {row.rpartition("|")[0] for row in run_guide("List values")}

    assert rows == {
        *(f"industry|{value}" for value in Industry),
        *(f"prefecture|{value}" for value in Prefecture),
    }
