"""Storage and verification of the hash chain of audit entries."""
