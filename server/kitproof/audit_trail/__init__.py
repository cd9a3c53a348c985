"""Lists audit entries in users' words, as the entity declarations specify."""
