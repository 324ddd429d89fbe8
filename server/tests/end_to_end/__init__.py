"""The server that the Playwright tests in e2e/ run against."""
