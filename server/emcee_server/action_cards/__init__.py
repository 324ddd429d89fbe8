"""Cards that the host proposes through tool calls, and that act only when a member accepts."""
