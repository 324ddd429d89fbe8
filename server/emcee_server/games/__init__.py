"""Party games that the members of a chat play together."""
