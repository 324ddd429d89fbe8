"""The plan ideas that pairs of friends receive every Sunday."""
