from datetime import datetime

from sqlalchemy import Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from emcee_server.database import Model, UuidPrimaryKey
from emcee_server.places.categories import PlaceCategory
from emcee_server.places.geometry import Coordinates


class Place(Model):
    __tablename__ = "places"
    # With one index per category, finding a rare category does not scan the common ones.
    __table_args__ = tuple(
        Index(
            f"ix_places_{category}_location",
            text("point(lng, mercator_y)"),
            postgresql_using="gist",
            postgresql_where=f"category = '{category}'",
        )
        for category in PlaceCategory
    )

    id: Mapped[UuidPrimaryKey]
    # The OpenStreetMap id, such as node/1, by which a later import finds the row.
    source_id: Mapped[str] = mapped_column(unique=True)
    name: Mapped[str]
    search_name: Mapped[str]
    category: Mapped[PlaceCategory]
    # A finer label than the category, such as the cuisine.
    specialty: Mapped[str | None]
    lat: Mapped[float]
    lng: Mapped[float]
    mercator_y: Mapped[float]
    address: Mapped[str | None]
    website: Mapped[str | None]
    phone: Mapped[str | None]
    # A valid expression in OpenStreetMap's opening_hours syntax.
    opening_hours: Mapped[str | None]
    time_zone: Mapped[str]
    country_code: Mapped[str]

    @property
    def coordinates(self) -> Coordinates:
        return Coordinates(self.lat, self.lng)


class Show(Model):
    __tablename__ = "shows"
    __table_args__ = (
        UniqueConstraint("city_id", "uid", "recurrence_id"),
        Index(None, "city_id", "starts_at"),
    )

    id: Mapped[UuidPrimaryKey]
    # The city's GeoNames id and its name.
    city_id: Mapped[int]
    city: Mapped[str]
    uid: Mapped[str]
    recurrence_id: Mapped[str]
    title: Mapped[str]
    venue: Mapped[str | None]
    # Midnight in `time_zone` for an all-day show.
    starts_at: Mapped[datetime]
    is_all_day: Mapped[bool]
    time_zone: Mapped[str]
    url: Mapped[str | None]
    is_cancelled: Mapped[bool] = mapped_column(default=False)
