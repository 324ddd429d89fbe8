"""The interface to the language model, and the prompts that it accepts."""
