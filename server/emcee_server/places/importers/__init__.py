"""Parsers that turn an operator's files into place and show records."""
