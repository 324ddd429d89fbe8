"""Decides who gets which push: settings, mutes, blocks and unread messages."""
