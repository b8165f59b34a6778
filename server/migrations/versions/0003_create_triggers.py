"""Supply interview codes, and replace the catalog version on any exhibitor change."""

from alembic import op

revision = "0003"
down_revision = "0002"

# Code rotation is left out for `exhibits`: the catalog holds no codes.
UPDATE_EVENT_BY_TABLE = {
    "companies": "UPDATE",
    "positions": "UPDATE",
    "exhibits": "UPDATE OF id, fair_id, company_id, booth_no, engineer_hiring",
}


def upgrade() -> None:
    op.execute("""
        CREATE FUNCTION supply_interview_code() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
          NEW.interview_code := generate_interview_code(NEW.id);
          RETURN NEW;
        END $$;

        CREATE TRIGGER supply_interview_code BEFORE INSERT ON exhibits
        FOR EACH ROW EXECUTE FUNCTION supply_interview_code();

        INSERT INTO catalog_version DEFAULT VALUES;

        CREATE FUNCTION replace_catalog_version() RETURNS trigger
        LANGUAGE plpgsql AS $$
        BEGIN
          UPDATE catalog_version SET version = gen_random_uuid();
          RETURN NULL;
        END $$;
    """)
    for table_name, update_event in UPDATE_EVENT_BY_TABLE.items():
        op.execute(f"""
            CREATE TRIGGER replace_catalog_version
            AFTER INSERT OR {update_event} OR DELETE OR TRUNCATE ON {table_name}
            FOR EACH STATEMENT EXECUTE FUNCTION replace_catalog_version()
        """)


def downgrade() -> None:
    op.execute("DROP FUNCTION supply_interview_code, replace_catalog_version CASCADE")
    op.execute("DELETE FROM catalog_version")
