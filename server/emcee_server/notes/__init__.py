"""Shared notes: facts that reach every reply prompt of one chat."""
