"""Create the functions that columns, triggers and queries share."""

from alembic import op

revision = "0001"
down_revision = None

HIRAGANA = "".join(map(chr, range(ord("ぁ"), ord("ゖ") + 1)))
KATAKANA = "".join(map(chr, range(ord("ァ"), ord("ヶ") + 1)))


def upgrade() -> None:
    # translate() drops the trailing space, which has no counterpart.
    op.execute(f"""
        CREATE FUNCTION fold_search_text(value text) RETURNS text
        LANGUAGE sql IMMUTABLE PARALLEL SAFE
        RETURN translate(lower(normalize(value, NFKC)), '{HIRAGANA} ', '{KATAKANA}')
    """)
    op.execute("""
        CREATE FUNCTION generate_interview_code(exhibit_id uuid) RETURNS text
        LANGUAGE sql VOLATILE
        RETURN replace(exhibit_id || '.' || gen_random_uuid(), '-', '')
    """)


def downgrade() -> None:
    op.execute("DROP FUNCTION generate_interview_code, fold_search_text")
