"""Settle It cases, which collect each side of a dispute before the judge rules."""
