"""Scenarios that let an operator vet a model."""
