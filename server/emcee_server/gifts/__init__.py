"""Gift ideas, wishlists and splits. Nothing here posts a message or changes a thread version."""
