"""Development tooling for the server: database setup, mail sink, demo firm, benchmark."""
