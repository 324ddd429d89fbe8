"""Lets other packages react inside the transaction. The sender is always the `LockedChat`."""

from blinker import Signal

# Keyword arguments: message. Receivers remove what they store for it before it is published.
message_erasing = Signal()
