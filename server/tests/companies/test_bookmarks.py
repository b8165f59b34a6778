from tests.factories import BookmarkFactory
from tests.support.api import get_json
from tests.support.database import count_rows


def list_bookmarked_ids(seeker):
    return [company["id"] for company in get_json(seeker, "/bookmarks")["bookmarks"]]


def test_bookmarking_twice_lists_the_company_once(seeker, company):
    for _ in range(2):
        assert seeker.put(f"/bookmarks/{company.id}").status_code == 204
    assert list_bookmarked_ids(seeker) == [str(company.id)]


def test_removal_deletes_only_the_callers_bookmark(seeker, company):
    BookmarkFactory(user=seeker.user, company=company)
    BookmarkFactory(company=company)
    seeker.delete(f"/bookmarks/{company.id}")
    assert (list_bookmarked_ids(seeker), count_rows("bookmarks")) == ([], 1)
