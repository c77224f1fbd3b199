"""The change log of each account, its feed and its WebSocket."""
