"""The heat check and the exportable record of Co-Parenting chats."""
