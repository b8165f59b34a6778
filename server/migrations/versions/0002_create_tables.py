"""Create tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "catalog_version",
        sa.Column(
            "version",
            sa.Uuid(),
            server_default=sa.text("gen_random_uuid()"),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("version", name=op.f("catalog_version_pkey")),
    )
    op.create_table(
        "companies",
        sa.Column(
            "id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False
        ),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "industry",
            sa.Enum(
                "software",
                "automotive",
                "machinery",
                "electronics",
                "aerospace",
                "materials",
                "food",
                "construction",
                "energy",
                "logistics",
                "trading",
                "retail",
                "finance",
                "real_estate",
                "healthcare",
                "education",
                "media",
                "services",
                "public_sector",
                "other",
                name="industry",
                native_enum=False,
                length=None,
            ),
            nullable=False,
        ),
        sa.Column(
            "prefecture",
            sa.Enum(
                "aichi",
                "gifu",
                "mie",
                "hokkaido",
                "aomori",
                "iwate",
                "miyagi",
                "akita",
                "yamagata",
                "fukushima",
                "ibaraki",
                "tochigi",
                "gunma",
                "saitama",
                "chiba",
                "tokyo",
                "kanagawa",
                "niigata",
                "toyama",
                "ishikawa",
                "fukui",
                "yamanashi",
                "nagano",
                "shizuoka",
                "shiga",
                "kyoto",
                "osaka",
                "hyogo",
                "nara",
                "wakayama",
                "tottori",
                "shimane",
                "okayama",
                "hiroshima",
                "yamaguchi",
                "tokushima",
                "kagawa",
                "ehime",
                "kochi",
                "fukuoka",
                "saga",
                "nagasaki",
                "kumamoto",
                "oita",
                "miyazaki",
                "kagoshima",
                "okinawa",
                "overseas",
                name="prefecture",
                native_enum=False,
                length=None,
            ),
            nullable=False,
        ),
        sa.Column("employees", sa.Integer(), nullable=False),
        sa.Column("summary", sa.Text(), nullable=False),
        sa.Column("logo_url", sa.Text(), nullable=True),
        sa.CheckConstraint(
            "btrim(name, ' \u3000') <> ''", name="companies_name_must_not_be_blank"
        ),
        sa.CheckConstraint(
            "industry IN ('software', 'automotive', 'machinery', 'electronics', 'aerospace', 'materials', 'food', 'construction', 'energy', 'logistics', 'trading', 'retail', 'finance', 'real_estate', 'healthcare', 'education', 'media', 'services', 'public_sector', 'other')",
            name="companies_industry_must_be_known",
        ),
        sa.CheckConstraint(
            "prefecture IN ('aichi', 'gifu', 'mie', 'hokkaido', 'aomori', 'iwate', 'miyagi', 'akita', 'yamagata', 'fukushima', 'ibaraki', 'tochigi', 'gunma', 'saitama', 'chiba', 'tokyo', 'kanagawa', 'niigata', 'toyama', 'ishikawa', 'fukui', 'yamanashi', 'nagano', 'shizuoka', 'shiga', 'kyoto', 'osaka', 'hyogo', 'nara', 'wakayama', 'tottori', 'shimane', 'okayama', 'hiroshima', 'yamaguchi', 'tokushima', 'kagawa', 'ehime', 'kochi', 'fukuoka', 'saga', 'nagasaki', 'kumamoto', 'oita', 'miyazaki', 'kagoshima', 'okinawa', 'overseas')",
            name="companies_prefecture_must_be_known",
        ),
        sa.CheckConstraint(
            "employees >= 0", name="companies_employees_must_not_be_negative"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("companies_pkey")),
    )
    op.create_table(
        "fairs",
        sa.Column(
            "id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False
        ),
        sa.Column(
            "series",
            sa.Enum(
                "general", "engineer", name="series", native_enum=False, length=None
            ),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("open_at", sa.Time(), nullable=False),
        sa.Column("close_at", sa.Time(), nullable=False),
        sa.Column("venue_name", sa.Text(), nullable=False),
        sa.Column("venue_address", sa.Text(), nullable=False),
        sa.Column("consultation_note", sa.Text(), nullable=True),
        sa.Column("exhibitors_publish_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "scheduled",
                "open",
                "closed",
                "cancelled",
                name="fairstatus",
                native_enum=False,
                length=None,
            ),
            server_default="scheduled",
            nullable=False,
        ),
        sa.Column("max_gift_cards", sa.Integer(), nullable=True),
        sa.CheckConstraint(
            "btrim(title, ' \u3000') <> ''", name="fairs_title_must_not_be_blank"
        ),
        sa.CheckConstraint(
            "btrim(venue_name, ' \u3000') <> ''",
            name="fairs_venue_name_must_not_be_blank",
        ),
        sa.CheckConstraint(
            "close_at < '24:00'", name="fairs_must_close_before_midnight"
        ),
        sa.CheckConstraint(
            "date BETWEEN '2000-01-01' AND '2099-12-31'",
            name="fairs_date_must_be_in_this_century",
        ),
        sa.CheckConstraint(
            "exhibitors_publish_at BETWEEN '2000-01-01 00:00+09' AND '2099-12-31 00:00+09'",
            name="fairs_exhibitors_publish_at_must_be_in_this_century",
        ),
        sa.CheckConstraint(
            "series IN ('general', 'engineer')", name="fairs_series_must_be_known"
        ),
        sa.CheckConstraint(
            "status IN ('scheduled', 'open', 'closed', 'cancelled')",
            name="fairs_status_must_be_known",
        ),
        sa.CheckConstraint("close_at > open_at", name="fairs_must_close_after_opening"),
        sa.CheckConstraint(
            "max_gift_cards >= 0", name="fairs_max_gift_cards_must_not_be_negative"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("fairs_pkey")),
    )
    op.create_index(op.f("fairs_date_index"), "fairs", ["date"], unique=False)
    op.create_table(
        "sign_in_codes",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("email_digest", sa.Text(), nullable=False),
        sa.Column("code_digest", sa.Text(), nullable=False),
        sa.Column("failure_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("used_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("sign_in_codes_pkey")),
    )
    op.create_index(
        op.f("sign_in_codes_email_digest_index"),
        "sign_in_codes",
        ["email_digest"],
        unique=False,
    )
    op.create_table(
        "sign_in_failures",
        sa.Column(
            "id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False
        ),
        sa.Column("email_digest", sa.Text(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("sign_in_failures_pkey")),
    )
    op.create_index(
        op.f("sign_in_failures_email_digest_index"),
        "sign_in_failures",
        ["email_digest"],
        unique=False,
    )
    op.create_table(
        "exhibits",
        sa.Column(
            "id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False
        ),
        sa.Column("fair_id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("booth_no", sa.Text(), nullable=False),
        sa.Column(
            "engineer_hiring", sa.Boolean(), server_default="false", nullable=False
        ),
        sa.Column(
            "interview_code",
            sa.Text(),
            server_default=sa.FetchedValue(),
            nullable=False,
        ),
        sa.Column(
            "code_rotated_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.CheckConstraint(
            "btrim(booth_no, ' \u3000') <> ''",
            name="exhibits_booth_no_must_not_be_blank",
        ),
        sa.CheckConstraint(
            "code_rotated_at BETWEEN '2000-01-01 00:00+09' AND '2099-12-31 00:00+09'",
            name="exhibits_code_rotated_at_must_be_in_this_century",
        ),
        sa.ForeignKeyConstraint(
            ["company_id"],
            ["companies.id"],
            name=op.f("exhibits_company_id_must_exist"),
        ),
        sa.ForeignKeyConstraint(
            ["fair_id"],
            ["fairs.id"],
            name=op.f("exhibits_fair_id_must_exist"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("exhibits_pkey")),
        sa.UniqueConstraint(
            "company_id", "fair_id", name="exhibits_company_must_be_unique_per_fair"
        ),
        sa.UniqueConstraint(
            "fair_id", "booth_no", name="exhibits_booth_must_be_unique_per_fair"
        ),
    )
    op.create_table(
        "positions",
        sa.Column(
            "id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False
        ),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column(
            "employment_type",
            sa.Enum(
                "full_time",
                "contract",
                "other",
                name="employmenttype",
                native_enum=False,
                length=None,
            ),
            server_default="full_time",
            nullable=False,
        ),
        sa.Column("salary_min", sa.Integer(), nullable=True),
        sa.Column("salary_max", sa.Integer(), nullable=True),
        sa.Column("location", sa.Text(), nullable=False),
        sa.CheckConstraint(
            "btrim(title, ' \u3000') <> ''", name="positions_title_must_not_be_blank"
        ),
        sa.CheckConstraint(
            "employment_type IN ('full_time', 'contract', 'other')",
            name="positions_employment_type_must_be_known",
        ),
        sa.CheckConstraint(
            "least(salary_min, salary_max) >= 10000",
            name="positions_salary_must_be_yen_per_year",
        ),
        sa.CheckConstraint(
            "salary_min <= salary_max",
            name="positions_salary_min_must_not_exceed_salary_max",
        ),
        sa.ForeignKeyConstraint(
            ["company_id"],
            ["companies.id"],
            name=op.f("positions_company_id_must_exist"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("positions_pkey")),
    )
    op.create_index(
        op.f("positions_company_id_index"), "positions", ["company_id"], unique=False
    )
    op.create_table(
        "seminars",
        sa.Column(
            "id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False
        ),
        sa.Column("fair_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("start_at", sa.Time(), nullable=False),
        sa.Column("end_at", sa.Time(), nullable=False),
        sa.Column("room", sa.Text(), nullable=False),
        sa.CheckConstraint(
            "btrim(title, ' \u3000') <> ''", name="seminars_title_must_not_be_blank"
        ),
        sa.CheckConstraint(
            "end_at < '24:00'", name="seminars_must_end_before_midnight"
        ),
        sa.CheckConstraint(
            "end_at > start_at", name="seminars_must_end_after_starting"
        ),
        sa.ForeignKeyConstraint(
            ["fair_id"],
            ["fairs.id"],
            name=op.f("seminars_fair_id_must_exist"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("seminars_pkey")),
    )
    op.create_index(
        op.f("seminars_fair_id_index"), "seminars", ["fair_id"], unique=False
    )
    op.create_table(
        "users",
        sa.Column(
            "id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False
        ),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column(
            "role",
            sa.Enum(
                "seeker",
                "company_staff",
                "fair_staff",
                name="role",
                native_enum=False,
                length=None,
            ),
            server_default="seeker",
            nullable=False,
        ),
        sa.Column("company_id", sa.Uuid(), nullable=True),
        sa.Column("display_name", sa.Text(), nullable=True),
        sa.Column(
            "language",
            sa.Enum("ja", "en", name="language", native_enum=False, length=None),
            server_default="ja",
            nullable=False,
        ),
        sa.Column("push_token", sa.Text(), nullable=True),
        sa.Column(
            "notify_messages", sa.Boolean(), server_default="true", nullable=False
        ),
        sa.Column(
            "notify_reminders", sa.Boolean(), server_default="true", nullable=False
        ),
        sa.Column(
            "notify_exhibitors", sa.Boolean(), server_default="true", nullable=False
        ),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("removed_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "email ~ $pattern$^[A-Za-z0-9._+/=?&#!$*^{|}~'-]+@[A-Za-z0-9-]+(\\.[A-Za-z0-9-]+)+$$pattern$",
            name="users_email_must_be_an_address",
        ),
        sa.CheckConstraint(
            "language IN ('ja', 'en')", name="users_language_must_be_known"
        ),
        sa.CheckConstraint(
            "role <> 'company_staff' OR company_id IS NOT NULL",
            name="users_company_staff_must_have_a_company",
        ),
        sa.CheckConstraint(
            "role = 'company_staff' OR company_id IS NULL",
            name="users_only_company_staff_may_have_a_company",
        ),
        sa.CheckConstraint(
            "role IN ('seeker', 'company_staff', 'fair_staff')",
            name="users_role_must_be_known",
        ),
        sa.CheckConstraint(
            "email IS NOT NULL OR removed_at IS NOT NULL",
            name="users_email_is_required",
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("users_company_id_must_exist")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("users_pkey")),
    )
    op.create_index(
        "users_email_must_be_unique",
        "users",
        [sa.literal_column("lower(email)")],
        unique=True,
    )
    op.create_index(
        "users_push_token_must_be_unique", "users", ["push_token"], unique=True
    )
    op.create_index(
        op.f("users_role_company_id_index"),
        "users",
        ["role", "company_id"],
        unique=False,
    )
    op.create_table(
        "bookmarks",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["company_id"],
            ["companies.id"],
            name=op.f("bookmarks_company_id_must_exist"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("bookmarks_user_id_must_exist")
        ),
        sa.PrimaryKeyConstraint("user_id", "company_id", name=op.f("bookmarks_pkey")),
    )
    op.create_table(
        "interviews",
        sa.Column(
            "id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False
        ),
        sa.Column("fair_id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("booth_no", sa.Text(), nullable=False),
        sa.Column(
            "profile_snapshot",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.Column("points_added", sa.Integer(), server_default="0", nullable=False),
        sa.Column("request_id", sa.Text(), nullable=True),
        sa.Column(
            "scanned_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["company_id"],
            ["companies.id"],
            name=op.f("interviews_company_id_must_exist"),
        ),
        sa.ForeignKeyConstraint(
            ["fair_id"], ["fairs.id"], name=op.f("interviews_fair_id_must_exist")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("interviews_user_id_must_exist")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("interviews_pkey")),
        sa.UniqueConstraint(
            "user_id", "request_id", name="interviews_one_per_user_and_request_id"
        ),
    )
    op.create_index(
        op.f("interviews_fair_id_company_id_index"),
        "interviews",
        ["fair_id", "company_id"],
        unique=False,
    )
    op.create_index(
        op.f("interviews_user_id_company_id_scanned_at_index"),
        "interviews",
        ["user_id", "company_id", "scanned_at"],
        unique=False,
    )
    op.create_table(
        "point_entries",
        sa.Column(
            "id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False
        ),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("fair_id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=True),
        sa.Column(
            "reason",
            sa.Enum(
                "reserved_visit",
                "interview",
                "redeemed",
                name="pointreason",
                native_enum=False,
                length=None,
            ),
            nullable=False,
        ),
        sa.Column("points", sa.Integer(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.CheckConstraint(
            "CASE reason WHEN 'redeemed' THEN points < 0 ELSE points > 0 END",
            name="point_entries_only_redemptions_may_be_negative",
        ),
        sa.CheckConstraint(
            "created_at BETWEEN '2000-01-01 00:00+09' AND '2099-12-31 00:00+09'",
            name="point_entries_created_at_must_be_in_this_century",
        ),
        sa.CheckConstraint(
            "reason IN ('reserved_visit', 'interview', 'redeemed')",
            name="point_entries_reason_must_be_known",
        ),
        sa.ForeignKeyConstraint(
            ["company_id"],
            ["companies.id"],
            name=op.f("point_entries_company_id_must_exist"),
        ),
        sa.ForeignKeyConstraint(
            ["fair_id"], ["fairs.id"], name=op.f("point_entries_fair_id_must_exist")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("point_entries_user_id_must_exist")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("point_entries_pkey")),
    )
    op.create_index(
        "point_entries_one_award_per_company_and_fair",
        "point_entries",
        ["user_id", "fair_id", "company_id"],
        unique=True,
        postgresql_where=sa.text("reason = 'interview'"),
    )
    op.create_index(
        "point_entries_one_visit_and_one_redemption_per_fair",
        "point_entries",
        ["user_id", "fair_id", "reason"],
        unique=True,
        postgresql_where=sa.text("reason <> 'interview'"),
    )
    op.create_index(
        op.f("point_entries_user_id_created_at_id_index"),
        "point_entries",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "profiles",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("family_name", sa.Text(), nullable=False),
        sa.Column("given_name", sa.Text(), nullable=False),
        sa.Column("kana", sa.Text(), nullable=False),
        sa.Column("birth_year", sa.Integer(), nullable=False),
        sa.Column(
            "prefecture",
            sa.Enum(
                "aichi",
                "gifu",
                "mie",
                "hokkaido",
                "aomori",
                "iwate",
                "miyagi",
                "akita",
                "yamagata",
                "fukushima",
                "ibaraki",
                "tochigi",
                "gunma",
                "saitama",
                "chiba",
                "tokyo",
                "kanagawa",
                "niigata",
                "toyama",
                "ishikawa",
                "fukui",
                "yamanashi",
                "nagano",
                "shizuoka",
                "shiga",
                "kyoto",
                "osaka",
                "hyogo",
                "nara",
                "wakayama",
                "tottori",
                "shimane",
                "okayama",
                "hiroshima",
                "yamaguchi",
                "tokushima",
                "kagawa",
                "ehime",
                "kochi",
                "fukuoka",
                "saga",
                "nagasaki",
                "kumamoto",
                "oita",
                "miyazaki",
                "kagoshima",
                "okinawa",
                "overseas",
                name="prefecture",
                native_enum=False,
                length=None,
            ),
            nullable=True,
        ),
        sa.Column("current_job", sa.Text(), server_default="", nullable=False),
        sa.Column("years_experience", sa.Integer(), nullable=True),
        sa.Column(
            "desired_category",
            sa.Enum(
                "it_engineering",
                "mechanical_engineering",
                "electrical_engineering",
                "research",
                "manufacturing",
                "quality_control",
                "construction",
                "sales",
                "marketing",
                "administration",
                "finance",
                "customer_service",
                "logistics",
                "healthcare",
                "design",
                "education",
                "other",
                name="jobcategory",
                native_enum=False,
                length=None,
            ),
            nullable=False,
        ),
        sa.Column(
            "skills", postgresql.ARRAY(sa.Text()), server_default="{}", nullable=False
        ),
        sa.Column("summary", sa.Text(), server_default="", nullable=False),
        sa.Column(
            "updated_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed(
                "fold_search_text(family_name || given_name || '/' || kana)",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.CheckConstraint(
            "desired_category IN ('it_engineering', 'mechanical_engineering', 'electrical_engineering', 'research', 'manufacturing', 'quality_control', 'construction', 'sales', 'marketing', 'administration', 'finance', 'customer_service', 'logistics', 'healthcare', 'design', 'education', 'other')",
            name="profiles_desired_category_must_be_known",
        ),
        sa.CheckConstraint(
            "prefecture IN ('aichi', 'gifu', 'mie', 'hokkaido', 'aomori', 'iwate', 'miyagi', 'akita', 'yamagata', 'fukushima', 'ibaraki', 'tochigi', 'gunma', 'saitama', 'chiba', 'tokyo', 'kanagawa', 'niigata', 'toyama', 'ishikawa', 'fukui', 'yamanashi', 'nagano', 'shizuoka', 'shiga', 'kyoto', 'osaka', 'hyogo', 'nara', 'wakayama', 'tottori', 'shimane', 'okayama', 'hiroshima', 'yamaguchi', 'tokushima', 'kagawa', 'ehime', 'kochi', 'fukuoka', 'saga', 'nagasaki', 'kumamoto', 'oita', 'miyazaki', 'kagoshima', 'okinawa', 'overseas')",
            name="profiles_prefecture_must_be_known",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("profiles_user_id_must_exist")
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("profiles_pkey")),
    )
    op.create_table(
        "reservations",
        sa.Column(
            "id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False
        ),
        sa.Column("fair_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "ticket_token",
            sa.Uuid(),
            server_default=sa.text("gen_random_uuid()"),
            nullable=False,
        ),
        sa.Column(
            "ticket_number",
            sa.Text(),
            server_default=sa.text("floor(100000 + random() * 900000)::text"),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "reserved",
                "checked_in",
                "exited",
                "cancelled",
                name="ticketstatus",
                native_enum=False,
                length=None,
            ),
            server_default="reserved",
            nullable=False,
        ),
        sa.Column("walk_in", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("announced_date", sa.Date(), nullable=True),
        sa.Column(
            "created_after_publication",
            sa.Boolean(),
            server_default="false",
            nullable=False,
        ),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("checked_in_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("exited_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("exit_scan_id", sa.Uuid(), nullable=True),
        sa.Column("cards_due", sa.Integer(), server_default="0", nullable=False),
        sa.Column("cards_given", sa.Integer(), server_default="0", nullable=False),
        sa.Column("handed_over_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("handed_over_by", sa.Uuid(), nullable=True),
        sa.CheckConstraint(
            "status IN ('reserved', 'checked_in', 'exited', 'cancelled')",
            name="reservations_status_must_be_known",
        ),
        sa.CheckConstraint(
            "cards_given BETWEEN 0 AND cards_due",
            name="reservations_cards_given_must_not_exceed_cards_due",
        ),
        sa.ForeignKeyConstraint(
            ["fair_id"], ["fairs.id"], name=op.f("reservations_fair_id_must_exist")
        ),
        sa.ForeignKeyConstraint(
            ["handed_over_by"],
            ["users.id"],
            name=op.f("reservations_handed_over_by_must_exist"),
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("reservations_user_id_must_exist")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("reservations_pkey")),
        sa.UniqueConstraint(
            "fair_id",
            "ticket_number",
            name="reservations_ticket_number_must_be_unique_per_fair",
        ),
        sa.UniqueConstraint("ticket_token", name="reservations_token_must_be_unique"),
    )
    op.create_index(
        op.f("reservations_fair_id_created_at_id_index"),
        "reservations",
        ["fair_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "reservations_one_live_ticket_per_user_and_fair",
        "reservations",
        ["user_id", "fair_id"],
        unique=True,
        postgresql_where=sa.text("status <> 'cancelled'"),
    )
    op.create_index(
        "reservations_pending_handover_index",
        "reservations",
        ["fair_id", "created_at"],
        unique=False,
        postgresql_where=sa.text("cards_due > cards_given"),
    )
    op.create_index(
        op.f("reservations_user_id_index"), "reservations", ["user_id"], unique=False
    )
    op.create_table(
        "sessions",
        sa.Column(
            "id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False
        ),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "socket_ids",
            postgresql.ARRAY(sa.Text()),
            server_default="{}",
            nullable=False,
        ),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("sessions_user_id_must_exist"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("sessions_pkey")),
    )
    op.create_index(
        op.f("sessions_user_id_index"), "sessions", ["user_id"], unique=False
    )
    op.create_table(
        "threads",
        sa.Column(
            "id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False
        ),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "opened_by",
            sa.Enum(
                "interview",
                "interest",
                name="threadorigin",
                native_enum=False,
                length=None,
            ),
            nullable=False,
        ),
        sa.Column(
            "has_interview", sa.Boolean(), server_default="false", nullable=False
        ),
        sa.Column(
            "interest_snapshot",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column(
            "last_activity_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("last_message_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_sequence", sa.Integer(), server_default="0", nullable=False),
        sa.Column("unread_seeker", sa.Integer(), server_default="0", nullable=False),
        sa.Column("unread_company", sa.Integer(), server_default="0", nullable=False),
        sa.Column(
            "read_sequence_seeker", sa.Integer(), server_default="0", nullable=False
        ),
        sa.Column(
            "read_sequence_company", sa.Integer(), server_default="0", nullable=False
        ),
        sa.Column("unread_mail_due_seeker", sa.DateTime(timezone=True), nullable=True),
        sa.Column("unread_mail_due_company", sa.DateTime(timezone=True), nullable=True),
        sa.Column("blocked_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "opened_by IN ('interview', 'interest')",
            name="threads_opened_by_must_be_known",
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("threads_company_id_must_exist")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("threads_user_id_must_exist")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("threads_pkey")),
        sa.UniqueConstraint(
            "user_id", "company_id", name="threads_one_per_user_and_company"
        ),
    )
    op.create_index(
        op.f("threads_company_id_created_at_id_index"),
        "threads",
        ["company_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("threads_company_id_last_activity_at_id_index"),
        "threads",
        ["company_id", "last_activity_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("threads_unread_mail_due_company_index"),
        "threads",
        ["unread_mail_due_company"],
        unique=False,
    )
    op.create_index(
        op.f("threads_unread_mail_due_seeker_index"),
        "threads",
        ["unread_mail_due_seeker"],
        unique=False,
    )
    op.create_table(
        "candidate_notes",
        sa.Column("thread_id", sa.Uuid(), nullable=False),
        sa.Column(
            "stage",
            sa.Enum(
                "new",
                "follow_up",
                "selection",
                "declined",
                name="stage",
                native_enum=False,
                length=None,
            ),
            server_default="new",
            nullable=False,
        ),
        sa.Column("note", sa.Text(), server_default="", nullable=False),
        sa.CheckConstraint(
            "stage IN ('new', 'follow_up', 'selection', 'declined')",
            name="candidate_notes_stage_must_be_known",
        ),
        sa.ForeignKeyConstraint(
            ["thread_id"],
            ["threads.id"],
            name=op.f("candidate_notes_thread_id_must_exist"),
        ),
        sa.PrimaryKeyConstraint("thread_id", name=op.f("candidate_notes_pkey")),
    )
    op.create_table(
        "gate_scans",
        sa.Column(
            "id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False
        ),
        sa.Column("reservation_id", sa.Uuid(), nullable=True),
        sa.Column("staff_id", sa.Uuid(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("request_id", sa.Text(), nullable=True),
        sa.Column(
            "mode",
            sa.Enum(
                "check_in", "exit", name="scanmode", native_enum=False, length=None
            ),
            nullable=False,
        ),
        sa.Column("manual", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("result", sa.Text(), nullable=False),
        sa.Column("points_added", sa.Integer(), server_default="0", nullable=False),
        sa.Column("cards_due", sa.Integer(), server_default="0", nullable=False),
        sa.Column("balance", sa.Integer(), server_default="0", nullable=False),
        sa.Column(
            "scanned_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("undone_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("undone_by", sa.Uuid(), nullable=True),
        sa.CheckConstraint(
            "mode IN ('check_in', 'exit')", name="gate_scans_mode_must_be_known"
        ),
        sa.ForeignKeyConstraint(
            ["reservation_id"],
            ["reservations.id"],
            name=op.f("gate_scans_reservation_id_must_exist"),
        ),
        sa.ForeignKeyConstraint(
            ["staff_id"], ["users.id"], name=op.f("gate_scans_staff_id_must_exist")
        ),
        sa.ForeignKeyConstraint(
            ["undone_by"], ["users.id"], name=op.f("gate_scans_undone_by_must_exist")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("gate_scans_pkey")),
        sa.UniqueConstraint(
            "staff_id", "request_id", name="gate_scans_one_per_staff_and_request_id"
        ),
    )
    op.create_index(
        op.f("gate_scans_reservation_id_index"),
        "gate_scans",
        ["reservation_id"],
        unique=False,
    )
    op.create_index(
        op.f("gate_scans_session_id_scanned_at_id_index"),
        "gate_scans",
        ["session_id", "scanned_at", "id"],
        unique=False,
    )
    op.create_table(
        "messages",
        sa.Column(
            "id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False
        ),
        sa.Column("thread_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=False),
        sa.Column(
            "side",
            sa.Enum("seeker", "company", name="side", native_enum=False, length=None),
            nullable=False,
        ),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("client_id", sa.Text(), nullable=False),
        sa.Column(
            "sent_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.CheckConstraint(
            "side IN ('seeker', 'company')", name="messages_side_must_be_known"
        ),
        sa.ForeignKeyConstraint(
            ["sender_id"], ["users.id"], name=op.f("messages_sender_id_must_exist")
        ),
        sa.ForeignKeyConstraint(
            ["thread_id"], ["threads.id"], name=op.f("messages_thread_id_must_exist")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("messages_pkey")),
        sa.UniqueConstraint(
            "sender_id", "client_id", name="messages_one_per_sender_and_client_id"
        ),
        sa.UniqueConstraint(
            "thread_id", "sequence", name="messages_sequence_must_be_unique_per_thread"
        ),
    )
    op.create_index(
        op.f("messages_sender_id_sent_at_index"),
        "messages",
        ["sender_id", "sent_at"],
        unique=False,
    )
    op.create_table(
        "notices",
        sa.Column(
            "id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False
        ),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "new_message",
                "unread_thread",
                "reminder",
                "exhibitors_published",
                "fair_cancelled",
                "fair_date_changed",
                name="noticekind",
                native_enum=False,
                length=None,
            ),
            nullable=False,
        ),
        sa.Column("deduplication_key", sa.Text(), nullable=False),
        sa.Column("fair_id", sa.Uuid(), nullable=True),
        sa.Column("thread_id", sa.Uuid(), nullable=True),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("push_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("mail_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "kind IN ('new_message', 'unread_thread', 'reminder', 'exhibitors_published', 'fair_cancelled', 'fair_date_changed')",
            name="notices_kind_must_be_known",
        ),
        sa.ForeignKeyConstraint(
            ["fair_id"],
            ["fairs.id"],
            name=op.f("notices_fair_id_must_exist"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["thread_id"], ["threads.id"], name=op.f("notices_thread_id_must_exist")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("notices_user_id_must_exist"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("notices_pkey")),
        sa.UniqueConstraint(
            "user_id", "deduplication_key", name="notices_must_be_unique_per_cause"
        ),
    )
    op.create_index(
        op.f("notices_mail_due_at_index"),
        "notices",
        ["mail_due_at"],
        unique=False,
        postgresql_where=sa.text("mail_due_at IS NOT NULL"),
    )
    op.create_index(
        op.f("notices_push_due_at_index"),
        "notices",
        ["push_due_at"],
        unique=False,
        postgresql_where=sa.text("push_due_at IS NOT NULL"),
    )
    op.create_index(
        op.f("notices_thread_id_user_id_created_at_index"),
        "notices",
        ["thread_id", "user_id", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("notices_user_id_created_at_id_index"),
        "notices",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "thread_reports",
        sa.Column(
            "id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False
        ),
        sa.Column("thread_id", sa.Uuid(), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "harassment",
                "spam",
                "misleading",
                "other",
                name="reportreason",
                native_enum=False,
                length=None,
            ),
            nullable=False,
        ),
        sa.Column("comment", sa.Text(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "reason IN ('harassment', 'spam', 'misleading', 'other')",
            name="thread_reports_reason_must_be_known",
        ),
        sa.ForeignKeyConstraint(
            ["reporter_id"],
            ["users.id"],
            name=op.f("thread_reports_reporter_id_must_exist"),
        ),
        sa.ForeignKeyConstraint(
            ["thread_id"],
            ["threads.id"],
            name=op.f("thread_reports_thread_id_must_exist"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("thread_reports_pkey")),
    )
    op.create_index(
        op.f("thread_reports_thread_id_reporter_id_index"),
        "thread_reports",
        ["thread_id", "reporter_id"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index(
        op.f("thread_reports_thread_id_reporter_id_index"), table_name="thread_reports"
    )
    op.drop_table("thread_reports")
    op.drop_index(op.f("notices_user_id_created_at_id_index"), table_name="notices")
    op.drop_index(
        op.f("notices_thread_id_user_id_created_at_index"), table_name="notices"
    )
    op.drop_index(
        op.f("notices_push_due_at_index"),
        table_name="notices",
        postgresql_where=sa.text("push_due_at IS NOT NULL"),
    )
    op.drop_index(
        op.f("notices_mail_due_at_index"),
        table_name="notices",
        postgresql_where=sa.text("mail_due_at IS NOT NULL"),
    )
    op.drop_table("notices")
    op.drop_index(op.f("messages_sender_id_sent_at_index"), table_name="messages")
    op.drop_table("messages")
    op.drop_index(
        op.f("gate_scans_session_id_scanned_at_id_index"), table_name="gate_scans"
    )
    op.drop_index(op.f("gate_scans_reservation_id_index"), table_name="gate_scans")
    op.drop_table("gate_scans")
    op.drop_table("candidate_notes")
    op.drop_index(op.f("threads_unread_mail_due_seeker_index"), table_name="threads")
    op.drop_index(op.f("threads_unread_mail_due_company_index"), table_name="threads")
    op.drop_index(
        op.f("threads_company_id_last_activity_at_id_index"), table_name="threads"
    )
    op.drop_index(op.f("threads_company_id_created_at_id_index"), table_name="threads")
    op.drop_table("threads")
    op.drop_index(op.f("sessions_user_id_index"), table_name="sessions")
    op.drop_table("sessions")
    op.drop_index(op.f("reservations_user_id_index"), table_name="reservations")
    op.drop_index(
        "reservations_pending_handover_index",
        table_name="reservations",
        postgresql_where=sa.text("cards_due > cards_given"),
    )
    op.drop_index(
        "reservations_one_live_ticket_per_user_and_fair",
        table_name="reservations",
        postgresql_where=sa.text("status <> 'cancelled'"),
    )
    op.drop_index(
        op.f("reservations_fair_id_created_at_id_index"), table_name="reservations"
    )
    op.drop_table("reservations")
    op.drop_table("profiles")
    op.drop_index(
        op.f("point_entries_user_id_created_at_id_index"), table_name="point_entries"
    )
    op.drop_index(
        "point_entries_one_visit_and_one_redemption_per_fair",
        table_name="point_entries",
        postgresql_where=sa.text("reason <> 'interview'"),
    )
    op.drop_index(
        "point_entries_one_award_per_company_and_fair",
        table_name="point_entries",
        postgresql_where=sa.text("reason = 'interview'"),
    )
    op.drop_table("point_entries")
    op.drop_index(
        op.f("interviews_user_id_company_id_scanned_at_index"), table_name="interviews"
    )
    op.drop_index(op.f("interviews_fair_id_company_id_index"), table_name="interviews")
    op.drop_table("interviews")
    op.drop_table("bookmarks")
    op.drop_index(op.f("users_role_company_id_index"), table_name="users")
    op.drop_index("users_push_token_must_be_unique", table_name="users")
    op.drop_index("users_email_must_be_unique", table_name="users")
    op.drop_table("users")
    op.drop_index(op.f("seminars_fair_id_index"), table_name="seminars")
    op.drop_table("seminars")
    op.drop_index(op.f("positions_company_id_index"), table_name="positions")
    op.drop_table("positions")
    op.drop_table("exhibits")
    op.drop_index(
        op.f("sign_in_failures_email_digest_index"), table_name="sign_in_failures"
    )
    op.drop_table("sign_in_failures")
    op.drop_index(op.f("sign_in_codes_email_digest_index"), table_name="sign_in_codes")
    op.drop_table("sign_in_codes")
    op.drop_index(op.f("fairs_date_index"), table_name="fairs")
    op.drop_table("fairs")
    op.drop_table("companies")
    op.drop_table("catalog_version")
