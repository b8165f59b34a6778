import gzip

import pytest

from tests.factories import ExhibitFactory, FairFactory, PositionFactory
from tests.support.api import assert_error, get_json
from tests.support.clock import NOW, freeze_at
from tests.support.database import execute_sql, update_row


@pytest.fixture
def unpublished_exhibit():
    return ExhibitFactory(fair__days_ahead=20)


def request_catalog(client, fair, **headers):
    return client.get(
        f"/fairs/{fair.id}/exhibits",
        headers={name.replace("_", "-"): value for name, value in headers.items()},
    )


def list_exhibits(client, fair):
    return request_catalog(client, fair).json["exhibits"]


def test_unpublished_list_is_empty_and_names_its_time(seeker, unpublished_exhibit):
    catalog = request_catalog(seeker, unpublished_exhibit.fair).json
    assert catalog["exhibits"] == []
    assert catalog["publishAt"] == "2031-03-16T00:00:00+09:00"


def test_list_is_published_at_midnight_14_days_ahead(
    seeker, unpublished_exhibit, clock
):
    freeze_at(clock, "2031-03-15T23:59:59+09")
    assert list_exhibits(seeker, unpublished_exhibit.fair) == []
    freeze_at(clock, "2031-03-16T00:00+09")
    assert len(list_exhibits(seeker, unpublished_exhibit.fair)) == 1


@pytest.mark.parametrize(
    "change", [{"exhibitors_publish_at": NOW}, {"date": "2031-03-20"}]
)
def test_publication_follows_a_changed_fair(seeker, unpublished_exhibit, change):
    fair = unpublished_exhibit.fair
    assert list_exhibits(seeker, fair) == []
    update_row(fair, **change)
    assert len(list_exhibits(seeker, fair)) == 1


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/companies/{}"),
        ("PUT", "/bookmarks/{}"),
        ("POST", "/companies/{}/interest"),
    ],
)
def test_unpublished_exhibitor_is_not_found(seeker, unpublished_exhibit, method, path):
    response = seeker.open(path.format(unpublished_exhibit.company_id), method=method)
    assert_error(response, "not_found", 404)


def test_company_detail_omits_unpublished_booths(seeker, company, exhibit):
    ExhibitFactory(company=company, fair=FairFactory(days_ahead=20))
    [listed] = get_json(seeker, f"/companies/{company.id}")["exhibits"]
    assert listed["id"] == str(exhibit.id)


def test_booths_are_in_natural_order(seeker, fair):
    for booth_no in ("B-1", "A-10", "A-2"):
        ExhibitFactory(fair=fair, booth_no=booth_no)
    booth_numbers = [exhibit["boothNo"] for exhibit in list_exhibits(seeker, fair)]
    assert booth_numbers == ["A-2", "A-10", "B-1"]


def test_list_holds_no_interview_code(seeker, fair, exhibit):
    assert exhibit.interview_code not in request_catalog(seeker, fair).text


@pytest.mark.parametrize(
    "statement",
    [
        "UPDATE companies SET name = 'edited'",
        "UPDATE positions SET salary_max = 9000000",
        "UPDATE exhibits SET booth_no = 'edited'",
        "UPDATE exhibits SET engineer_hiring = true",
        "DELETE FROM positions",
        "DELETE FROM exhibits",
        "TRUNCATE positions",
    ],
)
def test_sql_edit_shows_at_once(seeker, fair, exhibit, statement):
    PositionFactory(company=exhibit.company)
    exhibits_before = list_exhibits(seeker, fair)
    execute_sql(statement)
    assert list_exhibits(seeker, fair) != exhibits_before


def test_unchanged_list_is_304(seeker, fair, exhibit):
    etag = request_catalog(seeker, fair).headers["ETag"]
    assert request_catalog(seeker, fair, if_none_match=etag).status_code == 304


def test_exhibit_added_later_replaces_a_cached_list(seeker, fair, exhibit):
    etag = request_catalog(seeker, fair).headers["ETag"]
    ExhibitFactory(fair=fair)
    assert len(request_catalog(seeker, fair, if_none_match=etag).json["exhibits"]) == 2


def test_list_is_compressed_on_request(seeker, fair, exhibit):
    response = request_catalog(seeker, fair, accept_encoding="gzip")
    assert response.headers["Content-Encoding"] == "gzip"
    assert gzip.decompress(response.data) == request_catalog(seeker, fair).data
