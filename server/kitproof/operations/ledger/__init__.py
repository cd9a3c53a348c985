"""An encrypted record, kept in the backup storage, of the changes that a restore must not undo.

A ledger file holds one organisation's current rows of every kind in `kinds.LEDGER_KINDS`. Because it
records state and not events, no service has to report a change to it.
"""
