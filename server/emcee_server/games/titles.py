"""Names for text that the app does not translate: message previews, pushes and model prompts."""

from emcee_server.games.rules.state import GameType

GAME_TITLES = {
    GameType.TRIVIA: "Trivia",
    GameType.FILL_IN: "Fill-In",
    GameType.BET_ON_ME: "Bet On Me",
    GameType.MOST_LIKELY: "Most Likely To",
    GameType.WOULD_YOU_RATHER: "Would You Rather",
    GameType.TWO_TRUTHS: "Two Truths and a Lie",
    GameType.COURT: "Judge’s Court",
    GameType.WHO_SAID: "Who Said It",
    GameType.ESCALATED: "Well, That Escalated",
    GameType.SPADES: "Spades",
}

TOPIC_TITLES = {
    "animals": "Animals",
    "film-tv": "Film and TV",
    "food": "Food",
    "geography": "Geography",
    "history": "History",
    "music": "Music",
    "science": "Science",
    "sports": "Sports",
    "books-art": "Books and art",
    "games-tech": "Games and tech",
}
