"""Polls and Find a time, the cards with which a chat decides something."""
