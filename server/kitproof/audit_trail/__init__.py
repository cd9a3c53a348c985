"""The audit chain in users' words. It names every entity, so it cannot be part of `kitproof.audit_chain`."""
