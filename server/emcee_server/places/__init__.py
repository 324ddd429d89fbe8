"""Places, shows and cities, and the suggestions that are computed from them."""
