"""Development entries, stand-in services and demo data. Production never imports this package."""
