"""Index the characters of each name, for the desk's visitor search."""

from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.execute("""
        CREATE INDEX profiles_search_characters_index ON profiles
        USING gin (string_to_array(search_text, NULL))
    """)


def downgrade() -> None:
    op.execute("DROP INDEX profiles_search_characters_index")
