"""The demo firm: sample data, created through the API with a clock that replays its history."""
