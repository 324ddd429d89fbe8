from blinker import Signal

# Sent inside the transaction by the `LockedChat`. Keyword arguments: poll, closed_by_id.
poll_closed = Signal()
