"""The rules of each game. Nothing here reads a clock, a database or a request."""
