"""Lets other packages react inside the transaction. The sender is always the `LockedChat`."""

from blinker import Signal

# Keyword arguments: message. Receivers remove what they store for it before it is published.
message_erasing = Signal()
# Keyword arguments: message, previous_text. Sent after the new text is published.
message_edited = Signal()
# Keyword arguments: message. Sent when a pending reply or image has its content.
message_completed = Signal()
