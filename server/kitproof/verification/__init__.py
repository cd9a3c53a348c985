"""Verifies the audit chain against state outside the database, and records and files against the chain."""
