"""Index the words of messages by chat and time"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"

CREATE_FUNCTION = """
    CREATE FUNCTION update_message_words() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
        IF TG_OP <> 'INSERT' THEN
            DELETE FROM message_words
            WHERE chat_id = OLD.chat_id
              AND word = ANY (tsvector_to_array(OLD.search_vector))
              AND created_at = OLD.created_at
              AND sequence_number = OLD.sequence_number;
        END IF;
        IF TG_OP <> 'DELETE' THEN
            INSERT INTO message_words (chat_id, word, created_at, sequence_number)
            SELECT NEW.chat_id, word, NEW.created_at, NEW.sequence_number
            FROM unnest(tsvector_to_array(NEW.search_vector)) AS word;
        END IF;
        RETURN NULL;
    END
    $$
"""
CREATE_TRIGGER = """
    CREATE TRIGGER update_message_words
    AFTER INSERT OR DELETE OR UPDATE OF chat_id, text, created_at, sequence_number ON messages
    FOR EACH ROW EXECUTE FUNCTION update_message_words()
"""
INSERT_STORED_WORDS = """
    INSERT INTO message_words (chat_id, word, created_at, sequence_number)
    SELECT chat_id, word, created_at, sequence_number
    FROM messages, unnest(tsvector_to_array(search_vector)) AS word
"""


def upgrade() -> None:
    # This locks `messages` until the commit, so no write falls between the copy and the trigger.
    op.drop_index(op.f("ix_messages_search_vector"), table_name="messages")
    op.create_table(
        "message_words",
        sa.Column("chat_id", sa.Uuid(), nullable=False),
        sa.Column("word", sa.Text(collation="C"), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sequence_number", sa.Integer(), nullable=False),
    )
    # An index-only scan must read the table for rows that were inserted since the last vacuum.
    op.execute("ALTER TABLE message_words SET (autovacuum_vacuum_insert_scale_factor = 0.005)")
    op.execute(INSERT_STORED_WORDS)
    op.create_primary_key(
        op.f("pk_message_words"),
        "message_words",
        ["chat_id", "word", "created_at", "sequence_number"],
    )
    op.execute(CREATE_FUNCTION)
    op.execute(CREATE_TRIGGER)


def downgrade() -> None:
    op.execute("DROP TRIGGER update_message_words ON messages")
    op.execute("DROP FUNCTION update_message_words")
    op.drop_table("message_words")
    op.create_index(
        op.f("ix_messages_search_vector"), "messages", ["search_vector"], postgresql_using="gin"
    )
