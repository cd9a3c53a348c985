"""Each module defines `build_events(demo)`. The seed runs the events of all modules in time order."""
