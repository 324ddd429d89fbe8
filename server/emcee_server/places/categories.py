from enum import StrEnum


class PlaceCategory(StrEnum):
    RESTAURANT = "restaurant"
    CAFE = "cafe"
    BAR = "bar"
    DESSERT = "dessert"
    PARK = "park"
    SPORTS = "sports"
    MUSIC = "music"
    CINEMA = "cinema"
    THEATRE = "theatre"
    MUSEUM = "museum"
    BOOKS = "books"
    GAMES = "games"
    NIGHTCLUB = "nightclub"
    SHOPPING = "shopping"


INTEREST_BY_CATEGORY = {
    PlaceCategory.RESTAURANT: "food",
    PlaceCategory.CAFE: "coffee",
    PlaceCategory.BAR: "drinks",
    PlaceCategory.DESSERT: "desserts",
    PlaceCategory.PARK: "outdoors",
    PlaceCategory.SPORTS: "sports",
    PlaceCategory.MUSIC: "music",
    PlaceCategory.CINEMA: "film",
    PlaceCategory.THEATRE: "theatre",
    PlaceCategory.MUSEUM: "art",
    PlaceCategory.BOOKS: "books",
    PlaceCategory.GAMES: "games",
    PlaceCategory.NIGHTCLUB: "dancing",
    PlaceCategory.SHOPPING: "shopping",
}

# The times of day that suit a visit, as (start, end). They keep a park from being proposed at
# midnight and a bar at breakfast, and are never reported as a place's opening hours.
VISITING_HOURS_BY_CATEGORY = {
    PlaceCategory.RESTAURANT: [("12:00", "14:30"), ("18:30", "22:30")],
    PlaceCategory.CAFE: [("08:00", "18:30")],
    PlaceCategory.BAR: [("17:00", "01:00")],
    PlaceCategory.DESSERT: [("11:00", "21:00")],
    PlaceCategory.PARK: [("08:00", "18:00")],
    PlaceCategory.SPORTS: [("08:00", "22:00")],
    PlaceCategory.MUSIC: [("19:00", "00:00")],
    PlaceCategory.CINEMA: [("14:00", "23:00")],
    PlaceCategory.THEATRE: [("19:00", "22:00")],
    PlaceCategory.MUSEUM: [("10:00", "18:00")],
    PlaceCategory.BOOKS: [("10:00", "19:00")],
    PlaceCategory.GAMES: [("14:00", "23:30")],
    PlaceCategory.NIGHTCLUB: [("22:00", "03:00")],
    PlaceCategory.SHOPPING: [("09:00", "19:00")],
}
