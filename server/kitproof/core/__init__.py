"""Base models, roles, errors, limits and time arithmetic that every other package may use."""
