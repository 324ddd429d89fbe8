"""Lets higher layers react inside the transaction. The sender is always the `LockedChat`."""

from blinker import Signal

# Keyword arguments: user_id.
member_joined = Signal()
# Keyword arguments: user_id, and removed_by_id, which is None if the user left.
member_left = Signal()
# Keyword arguments: changed_by_id, and changes, the new value of each changed field.
settings_changed = Signal()
# Sent before the row is deleted.
chat_deleting = Signal()
