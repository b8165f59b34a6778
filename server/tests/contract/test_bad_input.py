import pytest

from tests.support.api import PROFILE, assert_error

REPORT = {"reason": "spam"}
SIGN_IN = {"email": "taro@example.com", "code": "0"}
SCAN = {"token": "0", "mode": "exit"}
PROFILE_FIELDS = " ".join([*PROFILE, "prefecture currentJob yearsExperience summary"])

# Caller, route, a valid body, and the text fields to corrupt.
TEXT_INPUTS = [
    ("client", "POST /auth/request-code", SIGN_IN, "email language"),
    ("client", "POST /auth/verify", SIGN_IN, "email code"),
    ("seeker", "PUT /profile", PROFILE, PROFILE_FIELDS),
    ("seeker", "PUT /me/push-token", {}, "token"),
    ("seeker", "POST /reservations", {}, "fairId"),
    ("seeker", "POST /notices/read", {}, "throughNoticeId"),
    ("seeker", "POST /interviews", {"code": "0"}, "code fairId requestId"),
    ("seeker", "POST /interviews/preview", {}, "code"),
    ("seeker", "POST /threads/{thread_id}/reports", REPORT, "reason comment"),
    ("company_staff", "PATCH /me", {}, "displayName language"),
    ("company_staff", "PATCH /candidates/{thread_id}", {}, "note previousNote stage"),
    ("fair_staff", "POST /gate/scan", SCAN, "token mode fairId requestId"),
    ("fair_staff", "POST /gate/visitors/{reservation_id}/scan", SCAN, "requestId"),
]

unstorable_texts = pytest.mark.parametrize(
    "text", ["a\0b", "a\ud800b"], ids=["NUL", "surrogate"]
)


def is_coded_refusal(response):
    return 400 <= response.status_code < 500 and "code" in response.json


@unstorable_texts
@pytest.mark.parametrize(("caller", "route", "body", "fields"), TEXT_INPUTS)
def test_unstorable_character_in_a_body_is_refused(
    request, route_ids, caller, route, body, fields, text
):
    method, path = route.format(**route_ids).split()
    for field in fields.split():
        response = request.getfixturevalue(caller).open(
            path, method=method, json=body | {field: text}
        )
        assert is_coded_refusal(response), field


@unstorable_texts
def test_unstorable_character_in_a_skill_is_refused(seeker, text):
    assert is_coded_refusal(seeker.put("/profile", json=PROFILE | {"skills": [text]}))


@pytest.mark.parametrize("parameter", ["query", "cursor", "limit", "fairId"])
def test_nul_in_a_query_is_refused(fair_staff, fair, parameter):
    query = {"fairId": fair.id, parameter: "a\0"}
    assert is_coded_refusal(fair_staff.get("/gate/visitors", query_string=query))


def test_query_that_is_not_utf_8_finds_nobody(fair_staff, fair, ticket):
    response = fair_staff.get(f"/gate/visitors?fairId={fair.id}&query=%ED%A0%80")
    assert response.json["visitors"] == []


@pytest.mark.parametrize(
    "content",
    [b"", b"{", b"\xff", b"null", b"[]", b'"x"', b"[" * 30_000, b"1" * 30_000],
    ids=lambda content: repr(content[:5]),
)
def test_body_that_is_no_json_object_is_refused(seeker, content):
    response = seeker.put("/profile", data=content, content_type="application/json")
    assert is_coded_refusal(response)


def test_unparsable_json_is_a_bad_request(seeker):
    response = seeker.put("/profile", data="{", content_type="application/json")
    assert_error(response, "bad_request", 400)


def test_body_over_64_kilobytes_is_refused(seeker):
    response = seeker.put("/profile", json=PROFILE | {"padding": "x" * 64 * 1024})
    assert_error(response, "payload_too_large", 413)


@pytest.mark.parametrize("path", ["/unknown", "/fairs/1", "/fairs/%00"])
def test_unknown_path_is_not_found(seeker, path):
    assert_error(seeker.get(path), "not_found", 404)
