"""Text formatting, fonts and cell escaping for the documents and messages that users read."""
