"""Game night on one phone: the content that the app stores, and the results that it posts."""
