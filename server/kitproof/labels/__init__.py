"""The QR codes that identify assets, and the printable sheets of them."""
