from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from emcee_server.database import CreationTime, Model, UuidPrimaryKey
from emcee_server.gifts.money import Currency


class GiftEntry(Model):
    """The columns that ideas, wishes and splits share."""

    __abstract__ = True

    id: Mapped[UuidPrimaryKey]
    chat_id: Mapped[UUID] = mapped_column(ForeignKey("chats.id", ondelete="CASCADE"), index=True)
    client_id: Mapped[UUID]
    title: Mapped[str]
    currency_code: Mapped[str]
    created_at: Mapped[CreationTime]

    @property
    def currency(self) -> Currency:
        return Currency(self.currency_code)


class GiftIdea(GiftEntry):
    __tablename__ = "gift_ideas"
    __table_args__ = (UniqueConstraint("author_id", "chat_id", "client_id"),)

    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    recipient_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    price: Mapped[int | None] = mapped_column(BigInteger)
    url: Mapped[str | None]
    votes: Mapped[list["GiftVote"]] = relationship(cascade="all, delete-orphan", lazy="selectin")

    @property
    def voter_ids(self) -> list[UUID]:
        return [vote.user_id for vote in self.votes]


class GiftVote(Model):
    __tablename__ = "gift_votes"

    idea_id: Mapped[UUID] = mapped_column(
        ForeignKey("gift_ideas.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )


class Wish(GiftEntry):
    __tablename__ = "wishes"
    __table_args__ = (UniqueConstraint("author_id", "chat_id", "client_id"),)

    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    price: Mapped[int | None] = mapped_column(BigInteger)
    url: Mapped[str | None]
    # Never sent to the wish's author.
    claimed_by_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )


class GiftSplit(GiftEntry):
    """Other members' payments depend on a split, so it outlives the accounts that it names."""

    __tablename__ = "gift_splits"
    __table_args__ = (UniqueConstraint("author_id", "chat_id", "client_id"),)

    author_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    recipient_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    collector_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    total: Mapped[int] = mapped_column(BigInteger)
    shares: Mapped[list["GiftShare"]] = relationship(
        cascade="all, delete-orphan", lazy="selectin", order_by="GiftShare.payer_index"
    )


class GiftShare(Model):
    __tablename__ = "gift_shares"
    __table_args__ = (UniqueConstraint("split_id", "user_id"),)

    id: Mapped[UuidPrimaryKey]
    split_id: Mapped[UUID] = mapped_column(ForeignKey("gift_splits.id", ondelete="CASCADE"))
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    # None for someone who was removed from the split after paying, and is owed a refund.
    payer_index: Mapped[int | None]
    amount: Mapped[int] = mapped_column(BigInteger)
    paid_amount: Mapped[int] = mapped_column(BigInteger)

    @property
    def is_payer(self) -> bool:
        return self.payer_index is not None

    @property
    def owed_amount(self) -> int:
        """Negative when the collector owes a refund."""
        return self.amount - self.paid_amount
