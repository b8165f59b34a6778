"""Every route against every kind of caller. Socket events are in tests/live."""

import re

import pytest

from tests.support.api import PROFILE

CALLER_NAMES = (
    "anonymous",
    "other_seeker",
    "other_company_staff",
    "fair_staff",
    "company_staff",
    "seeker",
)
# The expected statuses follow CALLER_NAMES; "ok" is any status but 401, 403 and 404.
PUBLIC = "ok ok ok ok ok ok"
SIGNED_IN = "401 ok ok ok ok ok"
SEEKERS = "401 ok 403 403 403 ok"
COMPANIES = "401 403 ok 403 ok 403"
FAIR_STAFF = "401 403 403 ok 403 403"
CHAT_ROLES = "401 ok ok 403 ok ok"
OWNING_SEEKER = "401 404 403 403 403 ok"
OWNING_COMPANY = "401 403 404 403 ok 403"
THREAD_MEMBERS = "401 404 404 403 ok ok"
NOTICE_RECIPIENT = "401 404 404 404 404 ok"

ACCESS_BY_ROUTE = {
    "GET /health": PUBLIC,
    "GET /openapi.json": PUBLIC,
    "GET /logos/<logo_id>.png": PUBLIC,
    "POST /auth/request-code": PUBLIC,
    "POST /auth/verify": PUBLIC,
    "POST /auth/sign-out": SIGNED_IN,
    "GET /me": SIGNED_IN,
    "PATCH /me": SIGNED_IN,
    "DELETE /me": SEEKERS,
    "PUT /me/push-token": SIGNED_IN,
    "PUT /me/company/logo": COMPANIES,
    "PUT /profile": SEEKERS,
    "GET /fairs": SIGNED_IN,
    "GET /fairs/<fair_id>": SIGNED_IN,
    "GET /fairs/<fair_id>/exhibits": SIGNED_IN,
    "GET /companies/<company_id>": SIGNED_IN,
    "POST /companies/<company_id>/interest": SEEKERS,
    "GET /bookmarks": SEEKERS,
    "PUT /bookmarks/<company_id>": SEEKERS,
    "DELETE /bookmarks/<company_id>": SEEKERS,
    "GET /reservations": SEEKERS,
    "POST /reservations": SEEKERS,
    "POST /reservations/<reservation_id>/cancel": OWNING_SEEKER,
    "POST /gate/scan": FAIR_STAFF,
    "GET /gate/scans": FAIR_STAFF,
    "POST /gate/scans/<scan_id>/hand-over": FAIR_STAFF,
    "POST /gate/scans/<scan_id>/undo": FAIR_STAFF,
    "GET /gate/visitors": FAIR_STAFF,
    "POST /gate/visitors/<reservation_id>/scan": FAIR_STAFF,
    "GET /gate/pending-handovers": FAIR_STAFF,
    "GET /gate/summary": FAIR_STAFF,
    "GET /booth-codes": COMPANIES,
    "POST /booth-codes/<exhibit_id>/replace": OWNING_COMPANY,
    "GET /interviews": SEEKERS,
    "POST /interviews": SEEKERS,
    "POST /interviews/preview": SEEKERS,
    "GET /points": SEEKERS,
    "GET /threads": CHAT_ROLES,
    "GET /threads/unread": CHAT_ROLES,
    "GET /threads/<thread_id>": THREAD_MEMBERS,
    "GET /threads/<thread_id>/messages": THREAD_MEMBERS,
    "GET /threads/<thread_id>/shares": THREAD_MEMBERS,
    "POST /threads/<thread_id>/read": THREAD_MEMBERS,
    "POST /threads/<thread_id>/reports": THREAD_MEMBERS,
    "PUT /threads/<thread_id>/block": OWNING_SEEKER,
    "DELETE /threads/<thread_id>/block": OWNING_SEEKER,
    "GET /candidates": COMPANIES,
    "GET /candidates/<thread_id>": OWNING_COMPANY,
    "PATCH /candidates/<thread_id>": OWNING_COMPANY,
    "GET /notices": SIGNED_IN,
    "POST /notices/read": NOTICE_RECIPIENT,
}
CODE_BY_STATUS = {401: "unauthenticated", 403: "forbidden", 404: "not_found"}


def build_body(route_ids):
    """Build one body that passes the validation of every JSON route."""
    return PROFILE | {
        "email": "taro@example.com",
        "code": "0",
        "token": "0",
        "mode": "exit",
        "sequence": 0,
        "reason": "spam",
        "fairId": route_ids["fair_id"],
        "throughNoticeId": route_ids["notice_id"],
    }


def classify_response(response):
    assert response.status_code < 500
    if response.status_code not in CODE_BY_STATUS:
        return "ok"
    assert response.json["code"] == CODE_BY_STATUS[response.status_code]
    return str(response.status_code)


def test_every_route_has_a_row(app):
    assert ACCESS_BY_ROUTE.keys() == {
        f"{method} {rule.rule.replace('uuid:', '')}"
        for rule in app.url_map.iter_rules()
        for method in rule.methods - {"HEAD", "OPTIONS"}
    }


@pytest.mark.parametrize("route", ACCESS_BY_ROUTE)
def test_route_admits_its_callers_only(callers, route_ids, route):
    method, rule = route.split()
    path = re.sub(r"<(\w+)>", lambda match: route_ids[match[1]], rule)
    options = {
        "method": method,
        "query_string": {"fairId": route_ids["fair_id"]},
        "json": build_body(route_ids),
        "buffered": True,
    }
    outcomes = {
        name: classify_response(callers[name].open(path, **options))
        for name in CALLER_NAMES
    }
    expected = dict(zip(CALLER_NAMES, ACCESS_BY_ROUTE[route].split(), strict=True))
    assert outcomes == expected
