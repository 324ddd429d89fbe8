"""Let a report name a side in a case"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.add_column("reports", sa.Column("case_id", sa.Uuid(), nullable=True))
    op.create_index(op.f("ix_reports_case_id"), "reports", ["case_id"])
    op.create_foreign_key(
        op.f("fk_reports_case_id"),
        "reports",
        "cases",
        ["case_id"],
        ["id"],
        ondelete="SET NULL",
    )


def downgrade() -> None:
    op.drop_column("reports", "case_id")
