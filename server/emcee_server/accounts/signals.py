from blinker import Signal

# Sent inside the transaction, with the User whose public profile changed as the sender.
profile_changed = Signal()
# Sent with the User who asks for deletion, before they leave their chats. A receiver removes
# what makes the user visible or reachable, such as friendships and push tokens.
account_closing = Signal()
# Sent with the User, before its row is deleted. Foreign keys then delete or detach the related
# rows, so a receiver only erases what they cannot reach: stored files and text inside JSON.
account_erasing = Signal()
# Sent with the user's id before a session is created. A receiver refuses the sign-in by raising.
session_starting = Signal()
