"""Lets higher layers react inside the transaction of an import."""

from blinker import Signal

# The sender is the `City` whose shows were stored.
shows_imported = Signal()
