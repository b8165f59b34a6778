"""The test logins that the seed creates and the dev menu offers."""

from dataclasses import dataclass

from meguri.auth.models import Role

TEST_DOMAIN = "@example.com"


@dataclass(frozen=True)
class Login:
    email: str
    role: Role
    label: str
    display_name: str | None = None


SEEKER = Login("seeker@example.com", Role.SEEKER, "求職者（本日のチケットあり）")
NEW_SEEKER = Login("new-seeker@example.com", Role.SEEKER, "求職者（初回利用）")
RECRUITER = Login("hr@example.com", Role.COMPANY_STAFF, "企業の採用担当", "水野")
SECOND_RECRUITER = Login(
    "hr2@example.com", Role.COMPANY_STAFF, "採用担当の同僚", "浅井"
)
DESK = Login("gate@example.com", Role.FAIR_STAFF, "受付スタッフ 1", "受付1 服部")
SECOND_DESK = Login(
    "gate2@example.com", Role.FAIR_STAFF, "受付スタッフ 2", "受付2 神谷"
)

LOGINS = (SEEKER, NEW_SEEKER, RECRUITER, SECOND_RECRUITER, DESK, SECOND_DESK)
