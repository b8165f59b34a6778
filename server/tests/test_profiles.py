import pytest

from tests.support.api import PROFILE, assert_field_errors, get_body, get_json


def save_profile(seeker, **fields):
    return seeker.put("/profile", json={**PROFILE, **fields})


def test_saved_profile_is_returned_by_me(seeker):
    fields = {
        "prefecture": "mie",
        "currentJob": "営業",
        "yearsExperience": 8,
        "skills": ["Python", "簿記"],
        "summary": "一行目\n二行目",
    }
    save_profile(seeker, **fields)
    assert get_json(seeker, "/me")["profile"] == PROFILE | fields


@pytest.mark.parametrize("field", PROFILE)
def test_missing_required_field_is_named(seeker, field):
    body = {name: value for name, value in PROFILE.items() if name != field}
    assert_field_errors(seeker.put("/profile", json=body), **{field: "required"})


@pytest.mark.parametrize(
    ("field", "typed_value", "expected_value"),
    [
        ("kana", "ヤマダ　タロウ", "ヤマダ タロウ"),
        ("kana", "まーく", "マーク"),
        ("kana", " ﾔﾏﾀﾞ  ﾀﾛｳ ", "ヤマダ タロウ"),
        ("kana", "やまた゛", "ヤマダ"),
        ("birthYear", "１９９０", 1990),
        ("yearsExperience", "", None),
        ("familyName", "髙﨑", "髙﨑"),
        ("givenName", "Ｍａｒｋ", "Ｍａｒｋ"),
        ("skills", ["C", " C ", ""], ["C"]),
        ("skills", [*map(str, range(30))], [*map(str, range(30))]),
        pytest.param("summary", "𠮷" * 800, "𠮷" * 800, id="800 code points"),
    ],
)
def test_input_is_accepted_as_typed(seeker, field, typed_value, expected_value):
    profile = get_body(save_profile(seeker, **{field: typed_value}))
    assert profile[field] == expected_value


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("kana", " 　 ", "required"),
        ("kana", "山田", "invalid_kana"),
        ("familyName", "　", "required"),
        ("birthYear", 1800, "out_of_range"),
        ("birthYear", 10**30, "out_of_range"),
        ("birthYear", True, "invalid"),
        ("yearsExperience", -1, "out_of_range"),
        ("prefecture", "atlantis", "invalid"),
        ("desiredCategory", "wizard", "invalid"),
        ("skills", [*map(str, range(31))], "too_many"),
        pytest.param("summary", "あ" * 801, "too_long", id="801 code points"),
    ],
)
def test_invalid_field_is_named_with_its_code(seeker, field, value, expected_code):
    response = save_profile(seeker, **{field: value})
    assert_field_errors(response, **{field: expected_code})


def test_refused_edit_changes_nothing(seeker):
    save_profile(seeker, kana="")
    assert get_json(seeker, "/me")["profile"]["familyName"] == "山田"
