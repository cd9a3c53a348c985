"""Where assets are: transfers between sites and locations, and stocktakes."""
