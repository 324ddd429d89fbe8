from blinker import Signal

# Sent inside the transaction, with the User whose public profile changed as the sender.
profile_changed = Signal()
