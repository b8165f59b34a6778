import pytest

from tests import factories
from tests.support.database import count_rows, execute_sql, select_values

HEADER = "ブース番号,企業名,業種,本社所在地,従業員数,事業内容,エンジニア採用"
FIRST_ROW = "A-1,株式会社長良,software,gifu,420,開発,○"
SECOND_ROW = "A-2,三河ギヤ,automotive,aichi,90,歯車,"
ENCODING_BY_CODEC = {"cp932": "SJIS", "utf-8-sig": "UTF8"}


@pytest.fixture
def import_sheet(run_psql, sql_by_heading, tmp_path, fair):
    """Return a function that imports the lines and returns psql's errors."""

    def run(*lines, codec="cp932", encoding=None):
        sheet = "".join(f"{line}\r\n" for line in lines).encode(codec)
        (tmp_path / "exhibitors.csv").write_bytes(sheet)
        script = sql_by_heading["Load exhibitors from Excel"].replace(
            "SJIS", encoding or ENCODING_BY_CODEC[codec]
        )
        return run_psql(script, fair_id=fair.id).stderr

    return run


def list_exhibitors():
    return execute_sql(
        "SELECT booth_no, name, industry, prefecture, employees, summary, "
        "engineer_hiring FROM exhibits JOIN companies ON companies.id = company_id "
        "ORDER BY booth_no"
    ).all()


@pytest.mark.parametrize("codec", ENCODING_BY_CODEC)
def test_sheet_is_read_as_excel_saves_it(import_sheet, codec):
    errors = import_sheet(
        HEADER,
        "ａ－０１ ,　㈱髙表ソフト ,ＩＴ・ソフトウェア,愛知,"
        '"1,200","①開発\n②""保守""",あり',
        ",,,,,,",
        "B-2,ｶﾅ能率, 食品,京都府,９５名,,×",
        ",,,,,,",
        ",　,,,,,",
        codec=codec,
    )

    assert errors == ""
    assert list_exhibitors() == [
        ("A-01", "㈱髙表ソフト", "software", "aichi", 1200, '①開発\n②"保守"', True),
        ("B-2", "ｶﾅ能率", "food", "kyoto", 95, "", False),
    ]


def test_sample_sheet_loads(import_sheet, sample_sheet):
    import_sheet(*sample_sheet.decode("utf-8-sig").splitlines(), codec="utf-8-sig")

    assert count_rows("exhibits") == 3


@pytest.mark.parametrize(
    ("codec", "encoding"), [("cp932", "UTF8"), ("utf-8-sig", "SJIS")]
)
def test_wrong_encoding_loads_nothing(import_sheet, codec, encoding):
    errors = import_sheet(HEADER, FIRST_ROW, codec=codec, encoding=encoding)

    assert "encoding" in errors.lower()
    assert count_rows("companies") == 0


def test_second_import_keeps_exhibits_and_their_codes(import_sheet):
    statement = "SELECT interview_code FROM exhibits ORDER BY booth_no"
    import_sheet(HEADER, FIRST_ROW, SECOND_ROW)
    expected_codes = select_values(statement)

    assert import_sheet(HEADER, FIRST_ROW, SECOND_ROW) == ""
    assert select_values(statement) == expected_codes


def test_two_companies_can_swap_booths(import_sheet):
    import_sheet(HEADER, FIRST_ROW, SECOND_ROW)

    import_sheet(
        HEADER, FIRST_ROW.replace("A-1", "A-2"), SECOND_ROW.replace("A-2", "A-1")
    )

    assert [row.name for row in list_exhibitors()] == ["三河ギヤ", "株式会社長良"]


def test_stored_company_is_updated_under_another_spelling(import_sheet):
    factories.CompanyFactory(name="㈱ 長良", employees=1)

    import_sheet(HEADER, FIRST_ROW)

    assert select_values("SELECT employees FROM companies") == [420]


def test_blank_summary_keeps_the_stored_one(import_sheet):
    company = factories.CompanyFactory(name="株式会社長良")

    import_sheet(HEADER, FIRST_ROW.replace("開発", ""))

    assert [row.summary for row in list_exhibitors()] == [company.summary]


def test_namesake_in_another_prefecture_is_not_merged(import_sheet):
    factories.CompanyFactory(name="株式会社長良", prefecture="mie")

    assert 'stored with prefecture "mie"' in import_sheet(HEADER, FIRST_ROW)


@pytest.mark.parametrize(
    ("bad_row", "expected_reason"),
    [
        ("A-2,三河,宇宙,aichi,90,,", "companies_industry_must_be_known"),
        ("A-2,三河,food,名古屋,90,,", "companies_prefecture_must_be_known"),
        ("A-2,,food,aichi,90,,", "companies_name_must_not_be_blank"),
        ("A-1,三河,food,aichi,90,,", "exhibits_booth_must_be_unique_per_fair"),
        (",三河,food,aichi,90,,", "exhibits_booth_no_must_not_be_blank"),
        ("1月2日,三河,food,aichi,90,,", "converted to a date"),
        ("A-2,三河,food,aichi,1.200,,", "must be a whole number"),
        ("A-2,三河,food,aichi,,,", "must be a whole number"),
        ("A-2,三河,food,aichi,90,,未定", "must be ○, × or blank"),
        ("A-2,(株)長良,food,gifu,90,,", "also on an earlier row"),
    ],
)
def test_bad_row_is_named_and_loads_nothing(import_sheet, bad_row, expected_reason):
    first_error = import_sheet(HEADER, FIRST_ROW, bad_row).splitlines()[0]

    assert "Row 3:" in first_error
    assert expected_reason in first_error
    assert count_rows("companies") == 0


def test_sheet_without_the_header_is_refused(import_sheet):
    assert "The header must be" in import_sheet(FIRST_ROW, SECOND_ROW)


def test_title_above_the_header_is_skipped(import_sheet):
    import_sheet("出展企業一覧,,,,,,2月1日現在", HEADER, FIRST_ROW)

    assert count_rows("exhibits") == 1
