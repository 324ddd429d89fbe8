"""Polls in a chat, with votes that every member sees."""
