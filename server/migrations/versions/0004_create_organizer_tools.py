"""Create the views and the import function that docs/organizer-guide.md uses."""

from pathlib import Path

from alembic import op

revision = "0004"
down_revision = "0003"

SCRIPT_NAMES = ("0004_views.sql", "0004_exhibitor_import.sql")


def upgrade() -> None:
    for name in SCRIPT_NAMES:
        script = Path(__file__).with_name(name).read_text(encoding="utf-8")
        # Without `no_parameters`, the driver would read each % as a placeholder.
        op.get_bind().exec_driver_sql(script, execution_options={"no_parameters": True})


def downgrade() -> None:
    op.execute("""
        DROP FUNCTION import_exhibitors, import_exhibitor, parse_list_value,
          parse_booth_number, parse_employee_count, parse_yes_no, fold_company_name,
          fold_cell, trim_cell;
        DROP VIEW list_values, fair_attendance, company_interviews, gift_cards_by_fair,
          gift_cards_by_staff, open_reports, rapid_booth_scans, duplicate_accounts
    """)
